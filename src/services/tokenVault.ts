/** Holds the bearer token apart from the persisted Redux state. */
export interface TokenVault {
  /** Resolves to null when nobody is signed in. */
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
