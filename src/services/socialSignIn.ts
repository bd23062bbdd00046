export type IdentityProvider = 'google' | 'apple';

/** What the server exchanges for a session. */
export interface AuthorisationGrant {
  code: string;
  codeVerifier: string;
}

export interface SocialSignIn {
  /** Opens the provider's sign-in page. Resolves null when the user cancels. */
  requestGrant(provider: IdentityProvider): Promise<AuthorisationGrant | null>;
}
