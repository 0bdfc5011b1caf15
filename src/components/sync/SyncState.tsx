import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import {
  selectIsMutationWaiting,
  selectUnsentMutation,
} from '@/redux/sync/writeQueue';
import { Chip, type ChipProps } from '../Chip';
import { ListRow, type ListRowProps } from '../ListRow';
import { UnsavedChange } from './UnsavedChange';

const PENDING_CHIP: ChipProps = {
  icon: CloudOff,
  label: 'Waiting to sync',
  numberOfLines: 2,
};

/** A record's row: marks it while its write waits for a connection, and explains a rejection below it. */
export function SyncedRow({
  recordId,
  onEdit,
  chip,
  ...row
}: ListRowProps & { recordId: string; onEdit?(): void }) {
  const shownChip = usePendingChip(recordId) ?? chip;
  return (
    <>
      <ListRow
        {...row}
        chip={shownChip}
        isChipBelow={row.isChipBelow || shownChip === PENDING_CHIP}
      />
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
  const isWaiting = useAppSelector(state => {
    const mutation = selectUnsentMutation(state, recordId);
    return (
      mutation !== undefined &&
      !['held', 'rejected'].includes(mutation.status) &&
      selectIsMutationWaiting(state, mutation.id)
    );
  });
  return isWaiting ? PENDING_CHIP : undefined;
}

export function RejectionNotice({
  recordId,
  onEdit,
}: {
  recordId: string;
  onEdit?(): void;
}) {
  const mutation = useAppSelector(state =>
    selectUnsentMutation(state, recordId),
  );
  return mutation?.status === 'rejected' ? (
    <UnsavedChange mutation={mutation} onEdit={onEdit} />
  ) : null;
}
