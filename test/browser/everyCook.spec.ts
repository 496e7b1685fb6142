import AxeBuilder from '@axe-core/playwright';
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

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation on any screen or sheet, ${colorScheme}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await tour(app, async name => {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          name,
        )
        .toEqual([]);
    });
  });
}

const SHAPES = {
  'at 320 wide': { width: 320, height: 568, fontSize: 16 },
  'in landscape': { width: 740, height: 360, fontSize: 16 },
  'with text doubled': { width: 320, height: 640, fontSize: 32 },
};

for (const [shape, { fontSize, ...viewport }] of Object.entries(SHAPES)) {
  test(`nothing clips and every target is 48 points ${shape}`, async ({
    app,
    page,
  }, testInfo) => {
    await page.setViewportSize(viewport);
    await page.addStyleTag({ content: `html { font-size: ${fontSize}px }` });
    await tour(app, async name => {
      expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
      if (process.env.SCREENSHOTS) {
        await page.waitForTimeout(300);
        await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
      }
    });
  });
}
