const toUnicodeEscape = (character: string) =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Its length is its size in bytes, and no editor's idea of an encoding can harm it. */
export const toAsciiJson = (value: unknown) =>
  JSON.stringify(value).replace(/[^ -~]/g, toUnicodeEscape);
