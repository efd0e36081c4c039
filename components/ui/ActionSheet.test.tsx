import { renderComponent } from '@/test/renderComponent';
import { chooseSheetAction } from '@/test/userActions';

import { ActionSheet } from './ActionSheet';

test('closes before it runs the chosen action', async () => {
  const events = [];
  const action = { label: 'Duplicate', icon: 'copy-outline', onPress: () => events.push('action') };
  renderComponent(
    <ActionSheet visible title="W1" actions={[action]} onClose={() => events.push('close')} />,
  );

  await chooseSheetAction('Duplicate');

  expect(events).toEqual(['close', 'action']);
});
