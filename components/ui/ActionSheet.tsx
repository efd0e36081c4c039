import { useState } from 'react';
import { Platform, View } from 'react-native';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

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
  const [pendingAction, setPendingAction] = useState<SheetAction | null>(null);

  function runAction(action: SheetAction): void {
    setPendingAction(null);
    onClose();
    action.onPress();
  }

  // iOS cannot present the action's own dialog or share sheet until this modal is dismissed.
  const chooseAction = Platform.OS === 'ios' ? setPendingAction : runAction;

  return (
    <Sheet
      visible={visible && !pendingAction}
      title={title}
      onClose={onClose}
      onDismiss={() => pendingAction && runAction(pendingAction)}
    >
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
