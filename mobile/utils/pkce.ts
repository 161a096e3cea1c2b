import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

/** Two UUIDs are 72 characters of the alphabet of RFC 7636, with 244 random bits. */
export function generateCodeVerifier(): string {
  return randomUUID() + randomUUID();
}

/** The S256 challenge: the SHA-256 hash of `codeVerifier` in unpadded base64url. */
export async function deriveCodeChallenge(codeVerifier: string): Promise<string> {
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return hash.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
