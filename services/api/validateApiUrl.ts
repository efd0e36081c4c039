/** Returns `apiUrl` without a trailing slash. A release build accepts only an HTTPS address. */
export function validateApiUrl(apiUrl: string, isReleaseBuild: boolean): string {
  const scheme = isReleaseBuild ? /^https:\/\/./ : /^https?:\/\/./;
  if (!scheme.test(apiUrl)) {
    const expected = isReleaseBuild ? 'https:// in a release build' : 'http:// or https://';
    throw new Error(`apiUrl must start with ${expected}, but is "${apiUrl}".`);
  }
  return apiUrl.replace(/\/+$/, '');
}
