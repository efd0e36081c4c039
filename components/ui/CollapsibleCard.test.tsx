import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/renderComponent';

import { AppText } from './AppText';
import { CollapsibleCard } from './CollapsibleCard';

function buildCard(hasError) {
  return (
    <CollapsibleCard title="Gaps" summary="No gaps" hasError={hasError}>
      <AppText>Left gap</AppText>
    </CollapsibleCard>
  );
}

test('shows its summary in place of its content', () => {
  renderComponent(buildCard(false));

  expect(screen.getByText('No gaps')).toBeOnTheScreen();
  expect(screen.queryByText('Left gap')).toBeNull();
});

test('expands when it holds an error', () => {
  renderComponent(buildCard(true));

  expect(screen.getByText('Left gap')).toBeOnTheScreen();
});

test('stays expanded once the error is corrected', () => {
  renderComponent(buildCard(true));

  screen.rerender(buildCard(false));

  expect(screen.getByText('Left gap')).toBeOnTheScreen();
});
