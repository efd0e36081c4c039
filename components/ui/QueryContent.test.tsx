import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderComponent';

import { AppText } from './AppText';
import { QueryContent } from './QueryContent';

function renderQuery(query) {
  renderComponent(<QueryContent query={query}>{(text) => <AppText>{text}</AppText>}</QueryContent>);
}

test('shows a loading indicator until the data arrives', () => {
  renderQuery({ data: undefined, isError: false });

  expect(screen.getByLabelText('Loading…')).toBeOnTheScreen();
});

test('says that a missing record is no longer here', () => {
  renderQuery({ data: null, isError: false });

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});

test('offers to repeat a failed read', () => {
  const refetch = jest.fn();
  renderQuery({ data: undefined, isError: true, refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('keeps showing earlier data after a failed refresh', () => {
  renderQuery({ data: 'W1', isError: true });

  expect(screen.getByText('W1')).toBeOnTheScreen();
});
