import { sha1 } from '@noble/hashes/legacy.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import uuid from 'react-native-uuid';

export function createId(): string {
  return uuid.v4();
}

/** Returns the UUID version 5 of `name`, which equals Python's `uuid5(namespaceId, name)`. */
export function deriveId(namespaceId: string, name: string): string {
  // `uuid.v5` takes the digest's hexadecimal text for its bytes, contrary to RFC 9562.
  const digest = sha1(
    Uint8Array.of(...uuid.parse(namespaceId), ...utf8ToBytes(name)),
  );
  digest[6] = (digest[6]! & 0x0f) | 0x50; // version
  digest[8] = (digest[8]! & 0x3f) | 0x80; // variant
  return uuid.unparse([...digest]);
}
