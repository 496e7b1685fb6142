import { at, CHICKEN, side } from '../../test/kitchen';
import { cooking } from '../../test/phone';
import { changeSettings } from '../actions/settingsActions';

const heard = phone => phone.services.speaker.lines.map(line => line.text);

test('speaks each step once as it falls due, in words that read aloud', async () => {
  const phone = await cooking([CHICKEN], { now: at('16:10:20') });
  for (const time of [
    '16:10:21',
    '16:10:22',
    '16:24:59',
    '16:25:00',
    '16:25:01',
  ]) {
    await phone.moveTo(time);
  }
  expect(heard(phone)).toEqual([
    'Preheat the oven to 190 degrees. For the chicken at 4:25pm.',
    'Chicken in. 190 degrees for 80 minutes. Out at 5:45pm.',
  ]);
});

test("speaks steps in the same minute as one line, at the cook's rate", async () => {
  const phone = await cooking([
    side('Peas', 5, null, { appliance: 'hob' }),
    side('Gravy', 5, null, { appliance: 'hob' }),
  ]);
  await phone.run(changeSettings({ voiceRate: 1.25 }));
  await phone.moveTo('17:55');
  expect(phone.services.speaker.lines).toEqual([
    { text: expect.stringMatching(/^Peas on\..* Gravy on\./), rate: 1.25 },
  ]);
});

test('is silent in the background, and recites no backlog', async () => {
  const phone = await cooking([CHICKEN]);
  phone.services.foreground.setActive(false);
  await phone.moveTo('16:10');
  await phone.moveTo('16:25');
  phone.services.foreground.setActive(true);
  await phone.moveTo('16:25:01');
  expect(heard(phone)).toEqual([]);
});

test('with the voice off, a screen reader is still told', async () => {
  const phone = await cooking([CHICKEN]);
  await phone.run(changeSettings({ voiceOn: false }));
  await phone.moveTo('16:25');
  expect(heard(phone)).toEqual([]);
  expect(phone.state.feedback.announcement.text).toContain('Chicken in');
});
