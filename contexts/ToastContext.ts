import { createContext, use } from 'react';

export type Toast = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor');
  return showToast;
}
