import { CHICKEN } from '../../test/kitchen';
import { cooking } from '../../test/phone';
import { runLate } from '../cooking/lateness';
import { meatsOutTooLong } from './outTooLong';

test('lateness counts towards the two hours that meat may be out', async () => {
  const phone = await cooking([CHICKEN]);
  await phone.done('16:25', 'Chicken in');
  await phone.edit(meal => runLate(meal, 105));
  expect(meatsOutTooLong(phone.schedule)).toEqual([]);
  await phone.edit(meal => runLate(meal, 1));
  expect(meatsOutTooLong(phone.schedule)).toMatchObject([{ name: 'Chicken' }]);
});
