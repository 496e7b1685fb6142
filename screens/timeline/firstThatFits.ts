const CHARACTER_WIDTH = 7.5;
const PADDING = 8;

/** The first label, longest first, that a bar this wide has room for. */
export const firstThatFits = (labels: string[], pixels: number) =>
  labels.find(
    label => label !== '' && label.length * CHARACTER_WIDTH + PADDING <= pixels,
  );
