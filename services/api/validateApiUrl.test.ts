import { validateApiUrl } from './validateApiUrl';

test.each(['http://api.example.com', 'api.example.com', 'https://', ''])(
  'refuses "%s" in a release build',
  (apiUrl) => {
    expect(() => validateApiUrl(apiUrl, true)).toThrow('apiUrl must start with https://');
  },
);

test('accepts HTTP in a development build', () => {
  expect(validateApiUrl('http://localhost:8000', false)).toBe('http://localhost:8000');
});

test('removes a trailing slash', () => {
  expect(validateApiUrl('https://example.com/api/', true)).toBe('https://example.com/api');
});
