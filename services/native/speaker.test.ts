import Tts from '@iternio/react-native-tts';
import { Platform } from 'react-native';
import { nativeError } from '../../test/native/doubles/nativeError';
import { createSpeaker } from './speaker';

jest.mock('@iternio/react-native-tts', () => ({
  getInitStatus: jest.fn(),
  setDucking: jest.fn(),
  setIgnoreSilentSwitch: jest.fn(),
  setDefaultRate: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

beforeEach(() => Object.values(Tts).forEach(call => call.mockReset()));

test('speaks over ducked music, with the silent switch on too', async () => {
  const speaker = createSpeaker();

  await speaker.speak('Chicken in', 1);
  await speaker.speak('Potatoes in', 1);

  expect(Tts.setDucking.mock.calls).toEqual([[true]]);
  expect(Tts.setIgnoreSilentSwitch.mock.calls).toEqual([['ignore']]);
  expect(Tts.speak.mock.calls).toEqual([['Chicken in'], ['Potatoes in']]);
});

test.each([
  ['android', 0.5, 0.5],
  ['android', 1.5, 1.5],
  ['ios', 0.5, 0.25],
  ['ios', 1, 0.5],
  ['ios', 1.5, 0.58],
])(
  "on %s, rate %d is the engine's %d, untransformed",
  async (os, rate, expected) => {
    jest.replaceProperty(Platform, 'OS', os);

    await createSpeaker().speak('Chicken in', rate);

    expect(Tts.setDefaultRate).toHaveBeenCalledWith(
      expect.closeTo(expected),
      true,
    );
  },
);

test('is silent with no engine', async () => {
  Tts.getInitStatus.mockRejectedValue(nativeError('no_engine'));
  Tts.stop.mockRejectedValue(nativeError('no_engine'));
  const speaker = createSpeaker();

  await expect(speaker.speak('Chicken in', 1)).resolves.toBeUndefined();
  await expect(speaker.stop()).resolves.toBeUndefined();
  expect(Tts.speak).not.toHaveBeenCalled();
});

test('a line lost to a phone call does not silence the next', async () => {
  Tts.speak.mockRejectedValueOnce(nativeError('request_focus_failed'));
  const speaker = createSpeaker();

  await speaker.speak('Chicken in', 1);
  await speaker.speak('Potatoes in', 1);

  expect(Tts.speak).toHaveBeenLastCalledWith('Potatoes in');
});

test('stopping drops a line that was waiting for the engine', async () => {
  const speaker = createSpeaker();

  await Promise.all([speaker.speak('Chicken in', 1), speaker.stop()]);

  expect(Tts.stop).toHaveBeenCalledTimes(1);
  expect(Tts.speak).not.toHaveBeenCalled();
});
