import { useNavigation } from '@react-navigation/native';
import {
  Button,
  ConfirmDialog,
  FieldError,
  IconTile,
  ListRow,
  showToast,
} from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNow } from '@/hooks/useNow';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { undoImport, type ImportRecord } from '@/redux/imports/imports';
import { spaceSelectors } from '@/redux/money/spaces';
import { formatDateAndTime } from '@/text/dates';
import { formatCount } from '@/text/phrases';
import { describeUndo } from '../importTexts';
import { SOURCES } from './sources';

export function PastImportRow({
  record,
  isOnline,
}: {
  record: ImportRecord;
  isOnline: boolean;
}) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const now = useNow();
  const dialog = useDisclosure();
  const request = useRequest(async () => {
    try {
      showToast(describeUndo(await dispatch(undoImport(record.id))));
    } catch (error) {
      if (!navigation.isFocused()) {
        showToast(
          `${record.file_name} may not have been undone. Open Import to check.`,
        );
      }
      throw error;
    }
  });
  const space = useAppSelector(state =>
    spaceSelectors.selectById(state, record.target_id),
  );
  const hasLeftSpace = record.kind !== 'todoist' && !space;
  const canUndo = !record.undone_at && !hasLeftSpace;
  const { icon, tone } = SOURCES[record.kind].tile;
  const rowCount = formatCount(record.row_count, 'row');
  const outcome = record.undone_at
    ? describeUndo(record)
    : `${rowCount} into ${record.target_name}${hasLeftSpace ? ', which you’re no longer in' : ''}`;
  const repaymentText =
    space?.kind === 'shared'
      ? ' Later repayments also stay and still count in the balances.'
      : '';

  return (
    <>
      <ListRow
        title={record.file_name}
        subtitle={`${outcome}\n${formatDateAndTime(Date.parse(record.created_at), now)}`}
        leading={<IconTile icon={icon} tone={canUndo ? tone : 'neutral'} />}
        detail={
          canUndo && (
            <Button
              variant="text"
              label="Undo"
              disabled={!isOnline}
              isLoading={request.isRunning}
              onPress={dialog.open}
            />
          )
        }
      />
      {canUndo && <FieldError message={request.errorMessage} />}
      {dialog.isOpen && (
        <ConfirmDialog
          title="Undo this import?"
          message={`This removes the ${rowCount} that ${record.file_name} added to ${record.target_name}. Any that have been changed since will stay.${repaymentText}`}
          confirmLabel="Undo import"
          onConfirm={() => {
            dialog.close();
            request.run();
          }}
          onCancel={dialog.close}
        />
      )}
    </>
  );
}
