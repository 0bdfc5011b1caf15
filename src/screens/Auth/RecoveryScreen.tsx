import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Button, Text } from '@/components';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch } from '@/hooks/useStore';
import { signOut } from '@/redux/account/session';
import { AuthLayout } from './components/AuthLayout';

/** Shows after a render error, or a failure to restore the session. Both of its actions keep the write queue. */
export function RecoveryScreen({ onRetry }: { onRetry(): void }) {
  const dispatch = useAppDispatch();
  const signOutRequest = useRequest(() =>
    dispatch(signOut({ deletesQueue: false })),
  );
  return (
    <AuthLayout
      icon={LifeBuoy}
      title="Something went wrong"
      message="Your reminders still go out."
    >
      <Button label="Try again" onPress={onRetry} />
      <Button
        variant="secondary"
        label="Sign in again"
        onPress={() => signOutRequest.run()}
      />
      <Text variant="caption" color="muted" align="center">
        Either way, changes that haven’t synced stay on this phone.
      </Text>
    </AuthLayout>
  );
}
