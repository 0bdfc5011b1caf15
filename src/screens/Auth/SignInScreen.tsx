import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { View } from 'react-native';
import { Banner, Icon, Row, Text } from '@/components';
import { AddressForm } from '@/components/auth/AddressForm';
import {
  ALL_CHANNELS,
  CHANNEL_APPEARANCE,
} from '@/components/reminders/channelAppearance';
import { useAppSelector } from '@/hooks/useStore';
import type { AuthRoutes } from '@/navigation/routes';
import { AuthLayout } from './components/AuthLayout';
import { useStyles } from './SignInScreen.styles';

const SIGN_OUT_NOTICES = {
  sessionEnded: {
    title: 'This phone was signed out',
    message: 'Another device signed it out, or its sign-in expired.',
  },
  accountDeleted: {
    title: 'Your account was deleted',
    message: 'Its data has been removed from this phone too.',
  },
};

export function SignInScreen({
  navigation,
}: NativeStackScreenProps<AuthRoutes, 'SignIn'>) {
  const styles = useStyles();
  const signOutReason = useAppSelector(
    state => state.preferences.signOutReason,
  );
  const channelIcons = (
    <Row gap={6}>
      {ALL_CHANNELS.map(channel => (
        <View key={channel} style={styles.channel}>
          <Icon icon={CHANNEL_APPEARANCE[channel].icon} />
        </View>
      ))}
    </Row>
  );
  return (
    <AuthLayout
      icon={BellRing}
      title="Belfry"
      message="Reminders that keep trying until someone answers."
      headerExtra={channelIcons}
      cardTitle="Sign in or create an account"
    >
      {signOutReason && <Banner {...SIGN_OUT_NOTICES[signOutReason]} />}
      <AddressForm
        kind="any"
        onCodeSent={sentCode => navigation.navigate('Code', sentCode)}
      />
      <Text variant="caption" color="muted" align="center">
        We’ll send a 6-digit code. No password needed.
      </Text>
    </AuthLayout>
  );
}
