import { getRandomBytes } from 'expo-crypto';

/** Omits the look-alikes 0, 1, I, L and O. The server accepts the same characters. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${CODE_LENGTH}}$`);
const LINK_PREFIX = 'hereabouts://join/';
const LINK_PATTERN = new RegExp(`${LINK_PREFIX}([\\w-]+)`, 'i');
/** Whitespace, zero-width characters, and the dashes that keyboards substitute for a hyphen. */
const SEPARATOR_PATTERN = /[\s\-\u200b-\u2015\u2212]/g;
/** A byte at or above this value would favour the first characters of the alphabet. */
const UNBIASED_BYTE_LIMIT = 256 - (256 % ALPHABET.length);

export function generateInviteCode(): string {
  let inviteCode = '';
  while (inviteCode.length < CODE_LENGTH) {
    for (const byte of getRandomBytes(CODE_LENGTH - inviteCode.length)) {
      if (byte < UNBIASED_BYTE_LIMIT) inviteCode += ALPHABET.charAt(byte % ALPHABET.length);
    }
  }
  return inviteCode;
}

/** Reads a typed code, a link or a whole pasted invitation. Returns null if it holds no code. */
export function parseInviteCode(text: string): string | null {
  const typedCode = LINK_PATTERN.exec(text)?.[1] ?? text;
  const inviteCode = typedCode.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
  return CODE_PATTERN.test(inviteCode) ? inviteCode : null;
}

/** "K7MQ-2XWP" */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, CODE_LENGTH / 2)}-${inviteCode.slice(CODE_LENGTH / 2)}`;
}

export function buildInviteLink(inviteCode: string): string {
  return LINK_PREFIX + inviteCode;
}
