import { createI18n } from '@/locales/i18n';

import { ApiError } from './apiError';
import { formatApiError } from './formatApiError';

const { t } = createI18n('en');

test.each([
  [new ApiError('forbidden', '', 403), 'Not allowed'],
  [new ApiError('network', ''), 'No connection to the server. Check your signal and try again.'],
  [
    new ApiError('invalid_request', '', 422, ['email']),
    'Enter an e-mail address, such as name@example.com',
  ],
  [new ApiError('added_by_a_newer_server', '', 400), 'Something went wrong. Try again.'],
  [new TypeError('undefined is not a function'), 'Something went wrong. Try again.'],
])('formats error %# as user-facing text', (error, expected) => {
  expect(formatApiError(t, error)).toBe(expected);
});
