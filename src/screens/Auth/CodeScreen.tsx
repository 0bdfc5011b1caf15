import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Button } from '@/components';
import { CodeForm } from '@/components/auth/CodeForm';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import type { AuthRoutes } from '@/navigation/routes';
import { startSession } from '@/redux/account/session';
import { AuthLayout } from './components/AuthLayout';

export function CodeScreen({
  navigation,
  route,
}: NativeStackScreenProps<AuthRoutes, 'Code'>) {
  const { address, requires_account } = route.params;
  const { api, platform } = useServices();
  const dispatch = useAppDispatch();

  async function signIn(code: string): Promise<void> {
    const { token, user } = await api.call('post', '/auth/verify', {
      body: { address, code, device_name: platform.device.name },
    });
    await dispatch(startSession({ userId: user.id, token }));
  }

  return (
    <AuthLayout
      icon={KeyRound}
      title="Enter your code"
      message={
        address.includes('@') ? 'Check your inbox.' : 'Check your texts.'
      }
    >
      <CodeForm
        address={address}
        requiresAccount={requires_account}
        submitCode={signIn}
      />
      <Button
        isCompact
        variant="secondary"
        label="Use another e-mail or number"
        onPress={navigation.goBack}
      />
    </AuthLayout>
  );
}
