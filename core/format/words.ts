// Only these lose their capital in a sentence: any other first word could be
// a name, as in "Yorkshire puddings" or "Delia's stuffing".
const COMMON_FIRST_WORD =
  /^(apple|baked|beef|boiled|braised|bread|broccoli|cabbage|carrots|cauliflower|chicken|cranberry|dauphinoise|dinner|duck|gammon|glazed|goose|gravy|green|ham|lamb|mashed|mint|nut|parsnips|peas|pigs|pork|potatoes|red|roast|spring|sprouts|stuffing|sweet|turkey)\b/i;

export const capitalise = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** A dish's name inside a sentence: "the roast potatoes", "Mum's gravy". */
export function theDish({ name }: { name: string }) {
  const hasOwnArticle = /^(the |\S+['’]s )/i.test(name);
  return hasOwnArticle
    ? name
    : `the ${name.replace(COMMON_FIRST_WORD, word => word.toLowerCase())}`;
}

/** Picks the words that agree with a dish's name: "goes" or "go". */
export const agree = (
  { name }: { name: string },
  singular: string,
  plural: string,
) => (/[^su'’]s$/i.test(name) ? plural : singular);

export const count = (
  amount: number,
  singular: string,
  plural = `${singular}s`,
) => `${amount} ${amount === 1 ? singular : plural}`;

const MOST_LISTED = 5;

export function listOf(items: string[]): string {
  if (items.length > MOST_LISTED) {
    const named = items.slice(0, MOST_LISTED - 1);
    return listOf([...named, `${items.length - named.length} more`]);
  }
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
    : items.join();
}

type Part = string | false | null | undefined;

const joinedBy =
  (separator: string) =>
  (...parts: Part[]) =>
    parts.filter(Boolean).join(separator);

export const sentences = joinedBy(' ');
export const dotted = joinedBy(' · ');
export const lines = joinedBy('\n');
