import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/locales/i18n';

/** Renders a component that needs translations but no session. */
export function renderComponent(element: ReactElement) {
  const i18n = createI18n('en');
  return render(element, {
    wrapper: ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>,
  });
}
