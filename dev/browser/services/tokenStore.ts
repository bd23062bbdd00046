import type { TokenStore } from '../../../src/services/tokenStore';

const TOKEN_KEY = 'dohray.token';

export function createBrowserTokenStore(): TokenStore {
  return {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async token => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
  };
}
