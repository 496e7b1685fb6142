/** Wide enough for the panel to show beside the phone. */
export const ON_A_DESK = {
  viewport: { width: 1100, height: 900 },
  hasTouch: false,
  isMobile: false,
};

/** Answers every call on time. `onTheWay` holds something to do when a step with that title comes up. */
export async function cookToTheEnd(app, onTheWay = {}) {
  const card = app.page.getByTestId('current-step');
  const toDo = new Map(Object.entries(onTheWay));
  while (await card.isVisible()) {
    while ((await card.getByRole('timer').textContent()) !== 'Now') {
      await app.tap('Jump to next alert');
    }
    const shown = await card.textContent();
    const title = [...toDo.keys()].find(text => shown.includes(text));
    await (title ? toDo.get(title)() : app.tap(/^(Done|It's out)$/));
    toDo.delete(title);
  }
  await app.sees('Dinner is served');
  if (toDo.size > 0) {
    throw new Error(`Never came up: ${[...toDo.keys()]}`);
  }
}
