import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { Banner } from '..';
import { findMissingAddressKind } from '@/domain/reminders/escalation';
import { useChannelVerification } from '@/hooks/reminders/useChannelVerification';
import { useUser } from '@/hooks/useUser';
import type { Channel } from '@/services/api/types';

const TEXTS = {
  phone: {
    title: 'Verify your phone number',
    message: 'Needed once, before Belfry texts or calls for you.',
  },
  email: {
    title: 'Verify your e-mail address',
    message: 'Needed once, before Belfry sends e-mail for you.',
  },
};

/** Renders nothing if the account has verified every address that `channels` need. */
export function VerificationBanner({ channels }: { channels: Channel[] }) {
  const verifyChannels = useChannelVerification();
  const kind = findMissingAddressKind(useUser(), channels);
  return (
    kind && (
      <View style={styles.container}>
        <Banner
          {...TEXTS[kind]}
          icon={ShieldCheck}
          onPress={() => verifyChannels(channels)}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: 8 } });
