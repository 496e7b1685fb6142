import { range } from '../../core/collections';
import { Phone } from '../../test/phone';
import { noticeChanged } from '../slices/feedbackSlice';

test('a notice goes only once it has been on screen', async () => {
  const phone = await new Phone().open();
  const { clock, foreground } = phone.services;
  const noticeAfterAMinute = isActive => {
    foreground.setActive(isActive);
    range(1, 60).forEach(() => clock.tick());
    return phone.state.feedback.notice;
  };
  await phone.run(noticeChanged({ text: 'Dinner moves.' }));
  expect(noticeAfterAMinute(false)).toEqual({ text: 'Dinner moves.' });
  expect(noticeAfterAMinute(true)).toBeNull();
});
