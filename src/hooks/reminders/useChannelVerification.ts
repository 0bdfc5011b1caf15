import { useNavigation } from '@react-navigation/native';
import { findMissingAddressKind } from '@/domain/reminders/escalation';
import type { Channel } from '@/services/api/types';
import { useUser } from '../useUser';

/** Returns a check that the account has verified what `channels` need. If it has not, the verify screen opens. */
export function useChannelVerification(): (channels: Channel[]) => boolean {
  const navigation = useNavigation();
  const user = useUser();
  return channels => {
    const kind = findMissingAddressKind(user, channels);
    if (kind) {
      navigation.navigate('VerifyAddress', { kind });
    }
    return kind === null;
  };
}
