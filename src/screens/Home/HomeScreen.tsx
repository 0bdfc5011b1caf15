import { useDeferredValue, useMemo, useState } from 'react';
import {
  FirstSyncBoundary,
  Screen,
  ScrollArea,
  SyncBanner,
} from '@/components';
import { AssistantButton } from '@/components/assistant/AssistantButton';
import { getLocalDate } from '@/domain/time';
import { useCalendarDay } from '@/hooks/useCalendarItems';
import { useHeldValue } from '@/hooks/useHeldValue';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectTaskProgress } from '@/redux/tasks/taskProgress';
import { BalancesSection } from './components/BalancesSection';
import { FirstReminderCard } from './components/FirstReminderCard';
import { HabitsSection } from './components/HabitsSection';
import { HomeHeader } from './components/HomeHeader';
import { Shortcuts } from './components/Shortcuts';
import { TasksCard } from './components/TasksCard';
import { TodaySection } from './components/TodaySection';
import { UnconfirmedReminders } from './components/UnconfirmedReminders';
import { UnreadReplies } from './components/UnreadReplies';
import { UnusedFeatures } from './components/UnusedFeatures';
import { WarningsCard } from './components/WarningsCard';
import { selectFeatureUsage } from './featureUsage';
import { listTodayItems, selectHomeSections } from './homeSections';
import { INITIAL_CARD_COUNT } from './reminderGroups';

const CARD_PAGE_SIZE = 10;

export function HomeScreen() {
  const now = useNow();
  return (
    <Screen>
      <HomeHeader now={now} />
      <ScrollArea>
        <Shortcuts />
        <SyncBanner />
        <UnreadReplies now={now} />
        <FirstSyncBoundary>
          <HomeContent now={now} />
        </FirstSyncBoundary>
      </ScrollArea>
      <AssistantButton isFloating />
    </Screen>
  );
}

function HomeContent({ now }: { now: number }) {
  const today = getLocalDate(now);
  const { isNewAccount, hasReminders } = useAppSelector(selectFeatureUsage);
  const progress = useAppSelector(state => selectTaskProgress(state, today));
  const [cardCount, setCardCount] = useState(INITIAL_CARD_COUNT);
  // One completion can change several sections, so they are held together.
  const [{ sections, day }, holdLayout] = useHeldValue({
    sections: useAppSelector(state =>
      selectHomeSections(state, now, cardCount),
    ),
    day: useCalendarDay(today),
  });
  const todayItems = useMemo(
    () => listTodayItems(day.items, sections, now),
    [day, sections, now],
  );
  // Balances add up every shared expense, which would delay the launch.
  const isAfterFirstFrame = useDeferredValue(true, false);
  const usesTasks = sections.hasOpenTasks || progress.week.dueCount > 0;
  return (
    <>
      {isNewAccount && <FirstReminderCard />}
      <UnconfirmedReminders
        groups={sections.reminderGroups}
        hiddenCount={sections.hiddenReminderCount}
        now={now}
        onToggle={holdLayout}
        onShowMore={() => setCardCount(cardCount + CARD_PAGE_SIZE)}
      />
      <WarningsCard
        dueBills={sections.dueBills}
        overdueTaskCount={sections.overdueTaskCount}
        today={today}
      />
      {usesTasks && (
        <TasksCard
          nextTask={sections.nextTask}
          hasOpenTasks={sections.hasOpenTasks}
          progress={progress}
          now={now}
          onToggle={holdLayout}
        />
      )}
      <TodaySection day={day} items={todayItems} onToggle={holdLayout} />
      <HabitsSection habits={sections.habits} today={today} />
      {isAfterFirstFrame && <BalancesSection />}
      <UnusedFeatures
        showsTasks={!usesTasks}
        showsReminders={!hasReminders && !isNewAccount}
      />
    </>
  );
}
