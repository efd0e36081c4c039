import { View } from 'react-native';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useActionAfterDismissal } from './useActionAfterDismissal';

export type SheetAction = {
  label: string;
  icon: IconName;
  onPress: () => void;
  detail?: string;
  isDestructive?: boolean;
};

type Props = { visible: boolean; title: string; actions: SheetAction[]; onClose: () => void };

/** A sheet of actions. It closes before the chosen action runs. */
export function ActionSheet({ visible, title, actions, onClose }: Props) {
  const { isDismissing, runAfterDismissal, onDismiss } = useActionAfterDismissal();

  function chooseAction(action: SheetAction): void {
    runAfterDismissal(() => {
      onClose();
      action.onPress();
    });
  }

  return (
    <Sheet visible={visible && !isDismissing} title={title} onClose={onClose} onDismiss={onDismiss}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            detail={action.detail}
            isDestructive={action.isDestructive}
            trailing={null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
