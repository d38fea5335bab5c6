/** Encrypted storage for tokens. A secret from an earlier installation is never returned. */
export interface KeychainService {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}
