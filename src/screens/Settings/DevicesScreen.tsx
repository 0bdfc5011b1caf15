import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  Button,
  ConfirmDialog,
  EmptyState,
  FieldError,
  IconTile,
  ListRow,
  RowCard,
  Screen,
  ScrollArea,
  SectionHeader,
  showToast,
  Skeleton,
  Text,
  TintedHeader,
} from '@/components';
import { getLocalDate } from '@/domain/time';
import { useToday } from '@/hooks/useNow';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { ApiError } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';
import { formatRelativeDate } from '@/text/dates';

type DeviceSession = Schemas['DeviceSessionRecord'];

export function DevicesScreen() {
  const { api } = useServices();
  const [list, setList] = useState<Schemas['DeviceSessionList']>();
  const loading = useRequest(async () =>
    setList(await api.call('get', '/auth/sessions', {})),
  );
  const loadSessions = useEffectEvent(loading.run);
  useEffect(() => {
    loadSessions();
  }, []);

  const header = (
    <TintedHeader
      hasBackButton
      title="Signed-in devices"
      subtitle="Sign out any that you don’t recognise"
    />
  );
  return (
    <Screen>
      <ScrollArea isForm header={header}>
        {loading.errorMessage ? (
          <EmptyState
            icon={CloudOff}
            title="Your devices didn’t load"
            message={loading.errorMessage}
            action={{ label: 'Try again', onPress: loading.run }}
          />
        ) : (
          list && <DeviceList list={list} onRevoked={loading.run} />
        )}
        {!list && !loading.errorMessage && <Skeleton />}
      </ScrollArea>
    </Screen>
  );
}

function DeviceList({
  list,
  onRevoked,
}: {
  list: Schemas['DeviceSessionList'];
  onRevoked(): Promise<void>;
}) {
  const { api } = useServices();
  const today = useToday();
  const [selectedSession, setSelectedSession] = useState<DeviceSession | null>(
    null,
  );
  const revocation = useRequest(async (session: DeviceSession) => {
    setSelectedSession(null);
    try {
      await api.call('delete', '/auth/sessions/{session_id}', {
        path: { session_id: session.id },
      });
    } catch (error) {
      const isAlreadyRevoked =
        error instanceof ApiError && error.code === 'not_found';
      if (!isAlreadyRevoked) {
        throw error;
      }
    }
    showToast(`${session.device_name} is signed out.`);
    await onRevoked();
  });
  const formatDay = (instant: string) =>
    formatRelativeDate(getLocalDate(Date.parse(instant)), today);

  function describeCoverage(session: DeviceSession): string {
    if (session.allows_notifications === false) {
      return '\nNotifications are off';
    }
    return session.scheduled_until
      ? `\nReminders set until: ${formatDay(session.scheduled_until)}`
      : '';
  }

  return (
    <>
      <SectionHeader title="This phone" />
      <RowCard>
        <ListRow
          title={list.current.device_name}
          subtitle={`Signed in: ${formatDay(list.current.created_at)}${describeCoverage(list.current)}`}
          leading={<IconTile icon={Smartphone} />}
        />
      </RowCard>
      <SectionHeader title="Other devices" />
      <FieldError message={revocation.errorMessage} />
      {list.others.length === 0 ? (
        <Text color="muted">You aren’t signed in anywhere else.</Text>
      ) : (
        <RowCard>
          {list.others.map(session => (
            <ListRow
              key={session.id}
              title={session.device_name}
              subtitle={`Signed in: ${formatDay(session.created_at)}\nLast used: ${formatDay(session.last_used_at)}${describeCoverage(session)}`}
              leading={<IconTile icon={Smartphone} tone="neutral" />}
              detail={
                <Button
                  variant="text"
                  label="Sign out"
                  aria-label={`Sign out ${session.device_name}`}
                  onPress={() => setSelectedSession(session)}
                />
              }
            />
          ))}
        </RowCard>
      )}
      {selectedSession && (
        <ConfirmDialog
          title={`Sign out ${selectedSession.device_name}?`}
          message="It will need a new code to get back in."
          confirmLabel="Sign it out"
          onConfirm={() => revocation.run(selectedSession)}
          onCancel={() => setSelectedSession(null)}
        />
      )}
    </>
  );
}
