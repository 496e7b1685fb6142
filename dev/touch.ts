import type { Page } from '@playwright/test';
import { range } from '../core/collections';

type Point = [x: number, y: number];

/** Real touch events: each finger goes down at its first point and lifts at its second. */
export async function dragFingers(
  page: Page,
  fingers: [from: Point, to: Point][],
  moves = 12,
) {
  const input = await page.context().newCDPSession(page);
  const pointsAt = (share: number) =>
    fingers.map(([[x, y], [toX, toY]], id) => ({
      id,
      x: x + (toX - x) * share,
      y: y + (toY - y) * share,
    }));

  await input.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: pointsAt(0),
  });
  for (const move of range(1, moves)) {
    await input.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: pointsAt(move / moves),
    });
  }
  // Lifting while moving is a fling, and Chromium swallows the tap after one.
  await page.waitForTimeout(120);
  await input.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
