import type { TokenVault } from '../../src/services/tokenVault';

const TOKEN_KEY = 'quadside.token';

export const browserTokenVault: TokenVault = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
