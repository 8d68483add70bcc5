import { render } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { SheetScrollView } from './SheetScrollView';

test('scrolls to the label of the focused input when the keyboard has opened', () => {
  const measureLayout = jest.fn((_content, report) => report(0, 400));
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout } as never);
  render(<SheetScrollView />);

  DeviceEventEmitter.emit('keyboardDidShow', {});

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 344 });
});
