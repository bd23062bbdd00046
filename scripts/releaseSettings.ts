const HTTPS_URL_PATTERN = /^https:\/\/\S+$/;
const REQUIRED_URL_NAMES = ['API_URL', 'TERMS_URL', 'PRIVACY_URL'];

/** Returns one message for each setting that a release cannot be built with. */
export function listSettingErrors(settings: NodeJS.Dict<string>): string[] {
  const errors = REQUIRED_URL_NAMES.filter(
    name => !HTTPS_URL_PATTERN.test(settings[name] ?? ''),
  ).map(name => `${name} must be an https address.`);
  if (settings.API_URL?.endsWith('/')) {
    errors.push('API_URL must not end with a slash.');
  }
  return errors;
}
