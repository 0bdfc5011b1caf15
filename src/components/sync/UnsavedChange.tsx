import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { listWritesWithoutRefusedDates } from '@/redux/bills/refusedDates';
import { mutationDiscarded, mutationsUpdated } from '@/redux/cache/cacheSlice';
import {
  listDetachedMutations,
  listDiscardedMutations,
} from '@/redux/sync/dependencies';
import { selectMutations } from '@/redux/sync/writeQueue';
import {
  CONFLICT_STATUS,
  getMutationLabel,
  isDeletion,
  isReverted,
  listChanges,
  type Mutation,
} from '@/redux/sync/writes';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import { formatCount } from '@/text/phrases';
import { createStyles, GAP, RADII } from '@/theme';
import { Button } from '../Button';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface UnsavedChangeProps {
  /** A rejected or failed mutation. */
  mutation: Mutation;
  onEdit?(): void;
}

/** Says why a mutation is not saved, and offers to edit or retry it, and to discard it. */
export function UnsavedChange({ mutation, onEdit }: UnsavedChangeProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isRejected = mutation.status === 'rejected';
  const isRefusedUndo = isRejected && mutation.undoneId !== undefined;
  const isConflict =
    isRejected &&
    !isDeletion(mutation) &&
    mutation.errorStatus === CONFLICT_STATUS;
  const canEdit = isRejected && !isReverted(mutation) && onEdit !== undefined;
  const isOutdatedDeletion = mutation.errorField === 'known_versions';
  // The server would refuse these again.
  const canRetry =
    !canEdit && !isConflict && !isRefusedUndo && !isOutdatedDeletion;
  const outcome = deletesRecord(mutation) ? 'Not deleted' : 'Not saved';
  const retryMutation = () =>
    dispatch(mutationsUpdated([{ id: mutation.id, status: 'pending' }]));
  return (
    <Column
      gap={0}
      style={[styles.box, isRejected ? styles.rejected : styles.failed]}
    >
      <Text
        role="alert"
        variant="caption"
        color={isRejected ? 'danger' : 'warning'}
      >
        {isRejected
          ? `${outcome}. ${describeRejection(mutation)}`
          : `${outcome} yet. Something went wrong on our side, and Belfry keeps trying.`}
      </Text>
      <Row wraps>
        {canEdit && (
          <Button
            variant="text"
            label={isConflict ? 'Review' : 'Edit'}
            onPress={onEdit}
          />
        )}
        {canRetry && (
          <Button variant="text" label="Try again" onPress={retryMutation} />
        )}
        {isRejected && <SaveRestButton mutation={mutation} />}
        <DiscardButton mutation={mutation} />
      </Row>
    </Column>
  );
}

function deletesRecord(mutation: Mutation): boolean {
  return isDeletion(mutation) && listChanges(mutation)[0]?.kind === 'delete';
}

function getDiscardLabel(mutation: Mutation): string {
  if (isReverted(mutation)) {
    return 'Got it';
  }
  return deletesRecord(mutation) ? 'Don’t delete' : 'Discard';
}

function describeRejection({ errorCode, errorField }: Mutation): string {
  return errorCode === 'not_found' && errorField === 'space_id'
    ? 'That space was deleted, or is no longer shared with you.'
    : getErrorCodeMessage(errorCode ?? 'unknown');
}

function SaveRestButton({ mutation }: { mutation: Mutation }) {
  const dispatch = useAppDispatch();
  const writes = listWritesWithoutRefusedDates(mutation);
  const saveWrites = () =>
    dispatch(
      mutationsUpdated([{ id: mutation.id, status: 'pending', writes }]),
    );
  return writes.length > 0 ? (
    <Button variant="text" label="Save the rest" onPress={saveWrites} />
  ) : null;
}

function DiscardButton({ mutation }: { mutation: Mutation }) {
  const dispatch = useAppDispatch();
  const dialog = useDisclosure();
  const mutations = useAppSelector(selectMutations);
  const [, ...dependants] = listDiscardedMutations(mutations, mutation.id);
  const label = getMutationLabel(mutation);
  const consequences = [
    formatMutationList(`Without “${label}”, Belfry can’t save:`, dependants),
    formatMutationList(
      `“${label}” will be left out of:`,
      listDetachedMutations(mutations, mutation.id),
    ),
  ].filter(Boolean);
  const discardMutation = () => dispatch(mutationDiscarded(mutation.id));
  return (
    <>
      <Button
        variant="text"
        label={getDiscardLabel(mutation)}
        onPress={consequences.length > 0 ? dialog.open : discardMutation}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={
            dependants.length > 0
              ? `Also discard ${formatCount(dependants.length, 'later change', 'later changes')}?`
              : 'Discard this change?'
          }
          message={consequences.join('\n\n')}
          confirmLabel={
            dependants.length > 0 ? 'Discard all' : 'Discard anyway'
          }
          cancelLabel="Go back"
          onConfirm={discardMutation}
          onCancel={dialog.close}
        />
      )}
    </>
  );
}

function formatMutationList(
  heading: string,
  mutations: Mutation[],
): string | null {
  const labels = [...new Set(mutations.map(getMutationLabel))];
  return labels.length > 0
    ? [heading, ...labels.map(label => `• ${label}`)].join('\n')
    : null;
}

const useStyles = createStyles(({ tones }) => ({
  box: {
    marginBottom: GAP,
    paddingHorizontal: GAP,
    paddingTop: 10,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  rejected: { borderColor: tones.danger.base },
  failed: { borderColor: tones.warning.base },
}));
