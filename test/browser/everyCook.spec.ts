import axe from 'axe-core';
import { expect, test } from './app';
import { tour } from './tour';

/** Runs in the page. The chart's own labels scroll out of view by design. */
function layoutFaults() {
  const layer =
    document.querySelector('[role=dialog]') ?? document.querySelector('main');
  const shown = selector =>
    [...layer.querySelectorAll(selector)].filter(element =>
      element.checkVisibility(),
    );
  const nameOf = element =>
    element.ariaLabel ?? element.textContent.slice(0, 40);
  const faults = (what, selector, isFaulty) =>
    shown(selector)
      .filter(element => isFaulty(element.getBoundingClientRect(), element))
      .map(element => `${what}: ${nameOf(element)}`);

  const controls =
    'button, input, select, [role=radio], [role=switch], [role=checkbox]';
  const isExempt = element =>
    element.closest('[style*=translateX], [aria-live=assertive]');
  const scrolls = element =>
    getComputedStyle(element).overflowY === 'auto' &&
    element.scrollHeight > element.clientHeight;
  return [
    ...faults(
      'under 48 points',
      controls,
      box => Math.min(box.width, box.height) < 47.9,
    ),
    ...faults(
      'clipped',
      `${controls}, [dir=auto]`,
      (box, element) =>
        !isExempt(element) &&
        (box.left < 0 ||
          box.right > window.innerWidth ||
          (!element.matches('input') &&
            element.scrollWidth > element.clientWidth + 1 &&
            !element.closest('[data-testid=chart]'))),
    ),
    ...faults(
      'too little room to scroll in',
      'div',
      (box, element) => scrolls(element) && box.height < 96,
    ),
  ];
}

async function keepPicture(page, name) {
  if (process.env.SCREENSHOTS) {
    await page.screenshot({ path: `test-results/screens/${name}.png` });
  }
}

const nextFrame = page =>
  page.evaluate(
    () =>
      new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve))),
  );

test('axe finds no violation on any screen or sheet, light or dark', async ({
  app,
  page,
}) => {
  await page.evaluate(axe.source);
  await tour(app, async name => {
    // A control stays dimmed for a moment after a tap.
    await expect(page.locator(':active')).toHaveCount(0);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await nextFrame(page);
      const violations = await page.evaluate(async () => {
        const results = await window.axe.run({ resultTypes: ['violations'] });
        return results.violations.map(
          ({ id, nodes }) => `${id}: ${nodes[0].html}`,
        );
      });
      expect.soft(violations, `${name}, ${colorScheme}`).toEqual([]);
      await keepPicture(page, `${colorScheme}/${name}`);
    }
  });
});

const SHAPES = {
  'text doubled': { width: 320, height: 640, fontSize: '32px' },
  landscape: { width: 740, height: 360, fontSize: '16px' },
  '320 wide': { width: 320, height: 568, fontSize: '16px' },
};

test('nothing clips and every target is 48 points at 320 wide, in landscape and with text doubled', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SHAPES['320 wide']);
  await tour(app, async name => {
    for (const [shape, { fontSize, ...viewport }] of Object.entries(SHAPES)) {
      await page.setViewportSize(viewport);
      await page.evaluate(
        size => (document.documentElement.style.fontSize = size),
        fontSize,
      );
      await nextFrame(page);
      expect
        .soft(await page.evaluate(layoutFaults), `${name}, ${shape}`)
        .toEqual([]);
      await keepPicture(page, `${shape}/${name}`);
    }
  });
});
