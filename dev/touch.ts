import type { Page } from '@playwright/test';
import { range } from '../core/collections';

/** Real touch events along the line `y`. Each finger goes down at `from` and lifts at `to`. */
async function moveFingers(
  page: Page,
  y: number,
  fingers: { from: number; to: number }[],
  moves = 12,
) {
  const input = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', share: number) =>
    input.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(({ from, to }, id) => ({
        id,
        x: from + (to - from) * share,
        y,
      })),
    });

  await touch('touchStart', 0);
  for (const move of range(1, moves)) {
    await touch('touchMove', move / moves);
  }
  await input.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

export const swipe = (
  page: Page,
  y: number,
  from: number,
  to: number,
  moves?: number,
) => moveFingers(page, y, [{ from, to }], moves);

export function pinch(
  page: Page,
  y: number,
  fromGap: number,
  toGap: number,
  moves?: number,
) {
  const middle = (page.viewportSize()?.width ?? 0) / 2;
  const fingers = [-0.5, 0.5].map(side => ({
    from: middle + side * fromGap,
    to: middle + side * toGap,
  }));
  return moveFingers(page, y, fingers, moves);
}
