import BellRing from 'lucide-react-native/icons/bell-ring';
import {
  Button,
  Column,
  FirstSyncBoundary,
  Screen,
  ScrollArea,
  TintedHeader,
} from '@/components';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { signOut } from '@/redux/account/session';
import { selectUnsentMutations } from '@/redux/sync/writeQueue';
import { LogoTile } from './components/AuthLayout';

/** Shows while the cache loads, and after a sign-in until the account arrives from the server. */
export function LaunchScreen({
  isWaitingForServer,
}: {
  isWaitingForServer: boolean;
}) {
  const dispatch = useAppDispatch();
  const isQueueEmpty = useAppSelector(selectUnsentMutations).length === 0;
  return (
    <Screen>
      {isWaitingForServer ? (
        <ScrollArea
          header={
            <TintedHeader title="Belfry" subtitle="Getting your things" />
          }
        >
          <FirstSyncBoundary />
          <Button
            variant="text"
            label="Sign out"
            onPress={() => dispatch(signOut({ deletesQueue: isQueueEmpty }))}
          />
        </ScrollArea>
      ) : (
        <Column flex={1} justify="center">
          <LogoTile icon={BellRing} />
        </Column>
      )}
    </Screen>
  );
}
