import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {
  Banner,
  Button,
  EmptyState,
  PlainHeader,
  Screen,
  ScrollArea,
} from '@/components';
import { getMonth } from '@/domain/money/months';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { updatePreferences } from '@/redux/account/preferences';
import type { ImportRecord, PreviewRow } from '@/redux/imports/imports';
import { selectPersonalSpace, spaceSelectors } from '@/redux/money/spaces';
import { taskListSelectors } from '@/redux/tasks/taskLists';
import { formatCount } from '@/text/phrases';
import { describeUndo, listSortedDates } from '../importTexts';
import { DoubleCountBanner } from './DoubleCountBanner';
import { SOURCES } from './sources';

export function ImportResult({
  record,
  rows,
  onClose,
}: {
  record: ImportRecord;
  rows: PreviewRow[];
  onClose(): void;
}) {
  const navigation = useNavigation<ScreenProps<'Import'>['navigation']>();
  const dispatch = useAppDispatch();
  const personalSpace = useAppSelector(selectPersonalSpace);
  const { accountSync } = useServices();
  const hasSyncFailed = useAppSelector(state => state.connection.hasSyncFailed);
  const targetSelectors =
    record.kind === 'todoist' ? taskListSelectors : spaceSelectors;
  const hasTarget = useAppSelector(
    state => targetSelectors.selectById(state, record.target_id) !== undefined,
  );

  function openTarget(): void {
    if (record.kind === 'todoist') {
      dispatch(updatePreferences({ taskFilter: record.target_id }));
      navigation.popTo('Tabs', { screen: 'Plan', params: { view: 'tasks' } });
    } else if (record.target_id === personalSpace?.id) {
      const lastDate = listSortedDates(rows).at(-1);
      const month =
        lastDate && getMonth(lastDate, personalSpace.month_start_day);
      navigation.popTo('Tabs', { screen: 'Money', params: { month } });
    } else {
      navigation.popTo('SpaceDetail', { spaceId: record.target_id });
    }
  }

  return (
    <Screen
      footer={
        <>
          <Button
            variant="secondary"
            label="Undo, or import more"
            onPress={onClose}
          />
          <Button
            label={
              record.kind === 'todoist' ? 'See the tasks' : 'See the expenses'
            }
            disabled={!hasTarget}
            onPress={openTarget}
          />
        </>
      }
    >
      <PlainHeader title={SOURCES[record.kind].screenTitle} />
      <ScrollArea isForm>
        <EmptyState
          icon={CircleCheck}
          title={
            record.undone_at
              ? describeUndo(record)
              : `Imported into ${record.target_name}`
          }
          message={`${formatCount(record.row_count, 'row')} from ${record.file_name}`}
        />
        {hasSyncFailed && (
          <Banner
            icon={CloudOff}
            title="It may not be on this phone yet"
            message="Check your connection, then tap to try again."
            onPress={() => accountSync.syncNow()}
          />
        )}
        <DoubleCountBanner rows={rows} />
      </ScrollArea>
    </Screen>
  );
}
