import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import {
  Button,
  FloatingButton,
  RecordList,
  Screen,
  SegmentedControl,
  TintedHeader,
} from '@/components';
import { ExpenseRow } from '@/components/money/ExpenseRow';
import { SpaceBoundary } from '@/components/money/SpaceBoundary';
import { createId } from '@/domain/ids';
import type { Space } from '@/domain/money/types';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';
import { formatRelativeDate } from '@/text/dates';
import { ActivityRow } from './components/ActivityRow';
import { AddMemberButton } from './components/MemberNameSheet';
import { BalanceCard } from './components/BalanceCard';
import { DuplicateMemberBanner } from './components/DuplicateMemberBanner';
import { MemberMenu } from './components/MemberMenu';
import { MemberRow } from './components/MemberRow';
import { SettlementRow } from './components/SettlementRow';
import { SpaceActions } from './components/SpaceActions';
import { useMembers } from './useMembers';
import {
  EARLIER_MONTHS_ITEM,
  TAB_LABELS,
  useSpaceItems,
  type SpaceItem,
  type SpaceTab,
} from './useSpaceItems';

export function SpaceDetailScreen({ route }: ScreenProps<'SpaceDetail'>) {
  return (
    <SpaceBoundary spaceId={route.params.spaceId}>
      {space => <SpaceDetail key={space.id} space={space} />}
    </SpaceBoundary>
  );
}

function SpaceDetail({ space }: { space: Space }) {
  const navigation = useNavigation();
  const today = useToday();
  const { members, summary } = useMembers(space.id);
  const [tab, setTab] = useState<SpaceTab>('expenses');
  const [menuMemberId, setMenuMemberId] = useState<string>();
  const menuMember = members.find(member => member.id === menuMemberId);
  const { items, showEarlierMonths } = useSpaceItems(space.id, tab);
  const addExpense = () =>
    navigation.navigate('ExpenseEditor', {
      expenseId: createId(),
      draft: { space_id: space.id },
    });

  function renderItem(item: SpaceItem) {
    if ('payments' in item) {
      return <ExpenseRow expense={item} space={space} />;
    }
    if ('from_member_id' in item) {
      return <SettlementRow settlement={item} space={space} />;
    }
    if ('actor_member_id' in item) {
      return <ActivityRow activity={item} />;
    }
    if ('is_active' in item) {
      return (
        <MemberRow member={item} space={space} onOpenMenu={setMenuMemberId} />
      );
    }
    return (
      <Button
        isCompact
        variant="secondary"
        label="Show earlier months"
        onPress={showEarlierMonths}
      />
    );
  }

  return (
    <Screen>
      <RecordList
        isGrouped
        hasOwnCard={item => item === EARLIER_MONTHS_ITEM}
        header={
          <TintedHeader
            hasBackButton
            title={space.name}
            subtitle={summary}
            actions={<SpaceActions space={space} />}
          >
            <BalanceCard space={space} />
          </TintedHeader>
        }
        items={items}
        formatTitle={date => formatRelativeDate(date, today)}
        getKey={item => item.id}
        renderItem={renderItem}
        emptyState={
          tab === 'activity'
            ? {
                icon: ScrollText,
                title: 'No activity yet',
                message: 'Who changed what shows up here once it has synced.',
              }
            : {
                icon: ReceiptText,
                title: 'No expenses yet',
                message: 'Add what you paid and Belfry works out the shares.',
                action: { label: 'Add an expense', onPress: addExpense },
              }
        }
      >
        <SegmentedControl<SpaceTab>
          labels={TAB_LABELS}
          value={tab}
          onChange={setTab}
        />
        {tab === 'people' && <DuplicateMemberBanner spaceId={space.id} />}
        {tab === 'people' && <AddMemberButton spaceId={space.id} />}
      </RecordList>
      {tab === 'expenses' && (
        <FloatingButton label="New expense" onPress={addExpense} />
      )}
      {menuMember && (
        <MemberMenu
          member={menuMember}
          onClose={() => setMenuMemberId(undefined)}
        />
      )}
    </Screen>
  );
}
