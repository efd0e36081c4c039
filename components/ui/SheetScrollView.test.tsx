import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { renderComponent } from '@/test/renderComponent';

import { SheetScrollView } from './SheetScrollView';

/** Opens the keyboard over a viewport 300 high, and returns the ScrollView's scrollTo. */
function showKeyboard(inputTop) {
  renderComponent(<SheetScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  scrollView.props.innerViewRef.current = {};
  scrollView.instance.scrollTo.mockClear();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_parent, onSuccess) => onSuccess(0, inputTop, 200, 48),
  });
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.instance.scrollTo;
}

test('scrolls to a focused input that the keyboard has hidden', () => {
  expect(showKeyboard(400).mock.calls).toEqual([[{ y: 288 }]]);
});

test('stays still while the focused input is in view', () => {
  expect(showKeyboard(40)).not.toHaveBeenCalled();
});
