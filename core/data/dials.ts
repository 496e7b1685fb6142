/** What oven dials are marked with, which is not the exact conversion. */
// prettier-ignore
export const DIAL_FAHRENHEIT: Record<number, number> = {
  80: 175, 90: 195, 100: 210, 110: 225, 120: 250, 130: 265,
  140: 275, 150: 300, 160: 325, 170: 340, 180: 350, 190: 375,
  200: 400, 210: 410, 220: 425, 230: 450, 240: 475, 250: 500,
};

// prettier-ignore
export const GAS_MARKS: Record<number, string> = {
  110: '¼', 120: '½', 140: '1', 150: '2', 160: '3', 170: '3–4', 180: '4',
  190: '5', 200: '6', 210: '6–7', 220: '7', 230: '8', 240: '9',
};
