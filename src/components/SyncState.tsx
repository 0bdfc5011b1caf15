import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectUnsentWrite } from '@/redux/sync/writeQueue';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import { writeDiscarded, writeUpdated } from '@/redux/cache/cacheSlice';
import type { Write } from '@/redux/sync/writes';
import { createStyles, GAP, RADII } from '@/theme';
import { Button } from './Button';
import { Chip, type ChipProps } from './Chip';
import { Column, Row } from './Layout';
import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';

/** A record's row: marks it while its write waits for a connection, and explains a rejection below it. */
export function SyncedRow({
  recordId,
  onEdit,
  chip,
  ...row
}: ListRowProps & { recordId: string; onEdit?(): void }) {
  const pendingChip = usePendingChip(recordId);
  return (
    <>
      <ListRow {...row} chip={pendingChip ?? chip} />
      <RejectionNotice recordId={recordId} onEdit={onEdit} />
    </>
  );
}

/** Shows "Waiting to sync" instead of `children` while a write to the record cannot be sent. */
export function PendingMarker({
  recordId,
  children,
}: {
  recordId: string;
  children?: ReactNode;
}) {
  const chip = usePendingChip(recordId);
  return chip ? <Chip {...chip} /> : children;
}

/** Returns the "Waiting to sync" chip while a write to the record cannot be sent. */
export function usePendingChip(recordId: string): ChipProps | undefined {
  const isWaiting = useAppSelector(
    state =>
      selectUnsentWrite(state, recordId)?.status === 'pending' &&
      (!state.connection.isOnline || state.connection.hasSyncFailed),
  );
  return isWaiting ? { icon: CloudOff, label: 'Waiting to sync' } : undefined;
}

export function RejectionNotice({
  recordId,
  onEdit,
}: {
  recordId: string;
  onEdit?(): void;
}) {
  const write = useAppSelector(state => selectUnsentWrite(state, recordId));
  return write?.status === 'rejected' ? (
    <RejectedWrite write={write} onEdit={onEdit} />
  ) : null;
}

/** Offers to edit the record, or to retry if there is no `onEdit`, and to discard the write. */
export function RejectedWrite({
  write,
  onEdit,
}: {
  write: Write;
  onEdit?(): void;
}) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const retryWrite = () =>
    dispatch(writeUpdated({ id: write.id, status: 'pending' }));
  return (
    <Column gap={0} style={styles.rejection}>
      <Text role="alert" variant="caption" color="danger">
        Not saved. {getErrorCodeMessage(write.errorCode ?? 'unknown')}
      </Text>
      <Row>
        <Button
          variant="text"
          label={onEdit ? 'Edit' : 'Try again'}
          onPress={onEdit ?? retryWrite}
        />
        <Button
          variant="text"
          label="Discard"
          onPress={() => dispatch(writeDiscarded(write.id))}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ tones }) => ({
  rejection: {
    marginBottom: GAP,
    paddingHorizontal: GAP,
    paddingTop: 10,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: tones.danger.base,
  },
}));
