import type { ToneName } from '.';
import { ACCENT_NAMES } from './colors';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Scales the FNV-1a hash of `name` to an index, because its high bits mix better than its low ones. */
export function getAvatarTone(name: string): ToneName {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < name.length; index++) {
    hash = Math.imul(hash ^ name.charCodeAt(index), FNV_PRIME) >>> 0;
  }
  return (
    ACCENT_NAMES[Math.floor((hash / 2 ** 32) * ACCENT_NAMES.length)] ?? 'accent'
  );
}
