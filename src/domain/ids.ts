import uuid from 'react-native-uuid';
import { v5 as uuidV5 } from 'uuid';

export function createId(): string {
  return uuid.v4();
}

/** Returns the UUID version 5 of `name`, which equals Python's `uuid5(namespaceId, name)`. */
export function deriveId(namespaceId: string, name: string): string {
  // The v5 of react-native-uuid does not follow RFC 4122.
  return uuidV5(name, namespaceId);
}
