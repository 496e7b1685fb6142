import { readFileSync } from 'node:fs';
import { readBackup } from '../../core/backup/readBackup';
import { replaceAll } from '../../core/backup/restore';
import { shoppingText } from '../../core/exports/texts';
import { changeLedger } from '../../store/actions/changeLedger';
import { selectSchedule, selectSettings } from '../../store/selectors';
import { at, hhmm } from '../kitchen';
import { Phone } from '../phone';

// Each release adds its own pair of fixtures. They are never rewritten.
const fixture = name =>
  readFileSync(require.resolve(`../fixtures/${name}.json`), 'utf8');

function openStorage(phone) {
  phone.disk = new Map(Object.entries(JSON.parse(fixture('storage-1.0.0'))));
  return phone.open();
}

async function restoreBackup(phone) {
  await phone.open();
  await phone.run(
    changeLedger((ledger, { now }) =>
      replaceAll(ledger, readBackup(fixture('backup-1.0.0')), now),
    ),
  );
}

test.each([
  ['stored state', openStorage],
  ['backup', restoreBackup],
])("version 1.0.0's %s opens whole", async (_, open) => {
  const phone = new Phone({ now: at('16:58') });
  await open(phone);
  const [easter, roast] = phone.meals.map(meal =>
    selectSchedule(phone.state, meal.plan.id),
  );

  expect(phone.state.status.unreadableCount).toBe(0);
  expect(selectSettings(phone.state)).toMatchObject({
    tempUnit: 'F',
    voiceRate: 1.25,
  });
  expect(phone.meals.map(meal => meal.plan)).toMatchObject([
    { name: "Easter at Zoë's", ovens: [4, 2], remind: true },
    { name: 'Sunday Roast', status: 'cooking', lateOffsetMin: 7 },
  ]);
  expect(
    easter.dishes.map(({ dish, cookMin, tempC, oven }) => [
      dish.name,
      cookMin,
      tempC,
      oven,
    ]),
  ).toEqual([
    ['Lamb', 110, 170, 0],
    ['Crème brûlée', 18, 180, null],
    ['Pie', 30, 180, 1],
  ]);
  expect(roast.steps.slice(0, 4)).toMatchObject([
    { state: 'skipped' },
    { state: 'done' },
    { state: 'done', at: at('16:42') },
    { text: 'Parboil the potatoes', snoozedUntil: at('17:02') },
  ]);
  expect(hhmm(roast.turnUp.at)).toBe('17:42');
  expect(shoppingText(roast.meal, 'kg')).toMatch(
    /☑ Beef: 1 kg.*☐ Potatoes: 1 kg.*☐ Horseradish: 1 jar/s,
  );
});
