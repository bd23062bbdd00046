import type { SocialSignIn } from '../../../src/services/socialSignIn';

/** A test login: the development server issues a grant for any email address. */
export function createBrowserSocialSignIn(apiUrl: string): SocialSignIn {
  return {
    async requestGrant(provider) {
      // eslint-disable-next-line no-alert -- The prompt stands in for the provider's page.
      const email = window.prompt(`Email address of the ${provider} account`);
      if (email === null) {
        return null;
      }
      const response = await fetch(`${apiUrl}/dev/social-code`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ provider, email }),
      });
      if (!response.ok) {
        throw new Error(`POST /dev/social-code returned ${response.status}`);
      }
      return response.json();
    },
  };
}
