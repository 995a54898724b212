import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomBytes,
} from 'expo-crypto';

const VERIFIER_BYTE_COUNT = 32;

export function createCodeVerifier(): string {
  const bytes = getRandomBytes(VERIFIER_BYTE_COUNT);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** The S256 challenge of RFC 7636: the verifier's SHA-256 digest in unpadded base64url. */
export async function computeCodeChallenge(codeVerifier: string): Promise<string> {
  const base64Digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return base64Digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}
