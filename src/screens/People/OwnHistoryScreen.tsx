import {
  FirstSyncBoundary,
  Screen,
  ScrollArea,
  SyncBanner,
  TintedHeader,
} from '@/components';
import { HistoryCard } from '@/components/history/HistoryCard';
import { getLocalDate } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectPersonHistory } from '@/redux/reminders/personReminders';
import { TodaySchedule } from './components/TodaySchedule';

export function OwnHistoryScreen() {
  const now = useNow();
  const history = useAppSelector(state =>
    selectPersonHistory(state, undefined, getLocalDate(now)),
  );
  return (
    <Screen>
      <ScrollArea
        header={
          <TintedHeader
            hasBackButton
            title="Your history"
            subtitle="Reminders that you get"
          />
        }
      >
        <SyncBanner />
        <FirstSyncBoundary>
          <HistoryCard history={history} contact={undefined} />
          <TodaySchedule contact={undefined} now={now} />
        </FirstSyncBoundary>
      </ScrollArea>
    </Screen>
  );
}
