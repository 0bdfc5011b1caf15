import {
  FirstSyncBoundary,
  Screen,
  ScrollArea,
  SyncBanner,
} from '@/components';
import { AssistantButton } from '@/components/assistant/AssistantButton';
import { OverdueBills } from '@/components/bills/OverdueBills';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { BudgetWarnings } from '@/components/money/BudgetWarnings';
import { useNow } from '@/hooks/useNow';
import { HabitsSection } from './components/HabitsSection';
import { HomeHeader } from './components/HomeHeader';
import { NextStepCard } from './components/NextStepCard';
import { ProgressCards } from './components/ProgressCards';
import { TodaySection } from './components/TodaySection';
import { UnconfirmedReminders } from './components/UnconfirmedReminders';
import { UnreadReplies } from './components/UnreadReplies';

export function HomeScreen() {
  const now = useNow();
  return (
    <Screen>
      <HomeHeader now={now} />
      <ScrollArea>
        <SyncBanner />
        <UnreadReplies now={now} />
        <PermissionBanner />
        <FirstSyncBoundary>
          <UnconfirmedReminders now={now} />
          <NextStepCard now={now} />
          <ProgressCards now={now} />
          <OverdueBills />
          <BudgetWarnings />
          <TodaySection now={now} />
          <HabitsSection now={now} />
        </FirstSyncBoundary>
      </ScrollArea>
      <AssistantButton isFloating />
    </Screen>
  );
}
