import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, ScrollView, View} from 'react-native';

import {ScrollContent} from './Screen';

const VIEWPORT_HEIGHT = 300;

function showKeyboardForInput(y: number, height: number) {
  render(
    <ScrollContent>
      <View />
    </ScrollContent>,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  scrollView.instance.getNativeScrollRef.mockReturnValue({});
  const target = {measureLayout: (_, report) => report(0, y, 200, height)};
  fireEvent(scrollView, 'focus', {target});
  fireEvent(scrollView, 'layout', {
    nativeEvent: {layout: {height: VIEWPORT_HEIGHT}},
  });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  return scrollView.instance.scrollTo;
}

beforeEach(() => jest.clearAllMocks());

test('scrolls to an input that the keyboard has pushed out of view', () => {
  expect(showKeyboardForInput(400, 100)).toHaveBeenCalledWith({y: 232});
});

test('does not scroll for an input that is still in view', () => {
  expect(showKeyboardForInput(100, 50)).not.toHaveBeenCalled();
});
