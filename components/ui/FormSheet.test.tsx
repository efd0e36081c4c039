import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton, pressModalButton } from '@/test/formActions';
import { renderComponent } from '@/test/renderComponent';

import { FormSheet } from './FormSheet';

afterEach(() => jest.restoreAllMocks());

test('on iOS closes only after its discard dialog has left the screen', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onClose = jest.fn(() => screen.queryByText('Discard your changes?'));
  const save = { isPending: false, isError: false };
  renderComponent(
    <FormSheet title="Kerf" isDirty save={save} onSubmit={jest.fn()} onClose={onClose} />,
  );
  await pressButton('Close');

  await act(async () => pressModalButton('Discard'));

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onClose).toHaveLastReturnedWith(null);
});
