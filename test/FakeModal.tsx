import { useEffect, useRef } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

/** Replaces the preset's Modal, which never calls onDismiss as iOS does. */
export function FakeModal({ visible = true, onDismiss, onRequestClose, children }: ModalProps) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    const isDismissed = wasVisible.current && !visible;
    wasVisible.current = visible;
    if (isDismissed && Platform.OS === 'ios') onDismiss?.();
  });
  return visible ? <View {...{ onRequestClose }}>{children}</View> : null;
}
