import { v4 } from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Returns a UUID. Hermes has no Web Crypto, and these ids need to be unique, not secret. */
export function createId() {
  return v4({ random: new Uint8Array(UUID_BYTE_COUNT).map(() => Math.random() * 256) });
}
