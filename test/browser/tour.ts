import { writeBackup } from '../../core/backup/writeBackup';
import { backupOf, CHICKEN, mealOf } from '../kitchen';

const FEAST = mealOf(
  [
    {
      ...CHICKEN,
      name: "Great-aunt Wilhelmina's slow-roasted Herefordshire rib joint",
      meatType: 'beef',
      frozen: true,
      restMin: 20,
      basteEveryMin: 30,
      foilOffBeforeEndMin: 20,
    },
    ...[
      'roastPotatoes',
      'yorkshires',
      'parsnips',
      'stuffing',
      'pigsInBlankets',
      'roastCarrots',
      'cauliflowerCheese',
    ],
    ...['sprouts', 'peas', 'breadSauce', 'gravy'],
  ],
  { name: 'The whole family and the neighbours, for a very long Sunday' },
);

/** Visits every screen and sheet, with twelve dishes and long names, and calls `look` at each. */
export async function tour(app, look) {
  async function visit(name, ...taps) {
    await app.tap(...taps);
    await look(name);
  }

  await visit('empty list');
  await visit('new plan', 'New plan');
  await visit('options', 'Occasion: Other');
  await visit('empty plan', 'Close', 'Create plan');
  await visit('templates', 'Back', 'Start from template');
  await visit('sorted plan', /^Sunday Roast/);

  await app.tap('Back', 'Settings');
  await app.page.evaluate(() =>
    window.standIns.syncStore.setConditions({ refuse: true }),
  );
  await app.toggle(/^Cloud sync/);
  await app.sees('Sync paused.');
  await visit('settings');
  await visit('rules', /^Cooking rules/);
  await visit('rule', /^Turkey/);
  await app.tap('Close', 'Back');
  await app.pickBackup('{');
  await app.sees('Nothing has been changed.');
  await visit('unreadable backup');
  await app.tap('OK');
  await app.pickBackup(writeBackup(backupOf([FEAST]), false));
  await app.sees('Restore this backup?');
  await visit('restore');

  await visit('list', /^Merge/, 'Back');
  await visit('plan menu', /^More for The whole family/);
  await visit('delete', 'Delete');
  await visit('plan', 'Cancel', /^The whole family/);
  await visit('serving time', /^First step/);
  await visit('export', 'Close', 'Export');
  await visit('shopping', 'Close', 'Shopping list');
  await visit('shopping item', 'Edit Potatoes');
  await visit('library', 'Close', 'Back', 'Add dish');
  await visit('side dish', /^Nut roast/, /^Sharing the oven/);
  await visit('own step', /^Mix the nut roast/);
  await visit('joint', 'Close', 'Back', 'Back', /^Great-aunt/);

  await app.moveTo('16:05');
  await visit('timeline', 'Back', 'Timeline');
  await visit('weight', /^Great-aunt/);
  await app.tap('Close', 'Sort out my oven');
  await app.sees('It would help most');
  await visit('proposal');
  await visit('all steps', 'Cancel', 'Show as a list');

  await visit('cooking', 'Start cooking');
  await visit('step', /^16:20 Great-aunt/);
  await visit('lateness', 'Close', 'Done', 'Custom');
  await app.moveTo('16:40');
  await visit('overdue', 'Close');
  await visit('late start', 'Done');
  await app.tap('On time', '+15');
  await app.moveTo('17:40');
  await visit('ready check');
  await visit('leaving', 'Stop cooking');
  await visit('left cooking', 'Leave', 'Back');
  await app.moveTo('18:15');
  await app.tap('Resume', 'All steps');
  while (!(await app.control(/Serve dinner/).isVisible())) {
    await app.control(/^\d\d:\d\d /).scrollIntoViewIfNeeded();
  }
  await visit('finish', /Serve dinner/, 'Done');
  await app.sees('Dinner is served');
}
