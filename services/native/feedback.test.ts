import {deactivateKeepAwake} from '@sayem314/react-native-keep-awake';

import {createScreenLock} from './feedback';

jest.mock('react-native-haptic-feedback', () => ({HapticFeedbackTypes: {}}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('keeps the screen on until every lock is released', () => {
  const screenLock = createScreenLock();
  const releaseFirst = screenLock.keepAwake();
  const releaseSecond = screenLock.keepAwake();

  releaseFirst();
  releaseFirst();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  releaseSecond();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
