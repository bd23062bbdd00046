/** Stand-ins for the pages that a release names in `TERMS_URL` and `PRIVACY_URL`. */
export const SAMPLE_TERMS_URL = 'https://example.org/terms';
export const SAMPLE_PRIVACY_URL = 'https://example.org/privacy';
