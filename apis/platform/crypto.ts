import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export function newId(): string {
  return randomUUID();
}

/** In lower-case hex. */
export function sha256(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
