import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  ListRow,
  Row,
  RowCard,
  Text,
} from '@/components';
import { createId } from '@/domain/ids';
import type { Space } from '@/domain/money/types';
import type { Debt } from '@/domain/spaces/debts';
import { useIsNarrow } from '@/hooks/layout/useIsNarrow';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { selectDebts } from '@/redux/money/spaceLedger';
import { selectOwnMember } from '@/redux/money/spaces';
import { selectOwnBalance } from '@/redux/money/spending';
import { describeBalance, formatMoney } from '@/text/money/amounts';
import { describeDebt } from '@/text/money/spaces';
import { getBalanceColor } from '../balanceColor';
import { useMembers } from '../useMembers';
import { styles } from './BalanceCard.styles';
import { DebtReminderSheet } from './DebtReminderSheet';

const COLLAPSED_DEBT_COUNT = 3;

export function BalanceCard({ space }: { space: Space }) {
  const navigation = useNavigation();
  const debts = useAppSelector(state => selectDebts(state, space.id));
  const balance = useAppSelector(state => selectOwnBalance(state, space.id));
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDebts = isExpanded
    ? debts
    : debts.slice(0, COLLAPSED_DEBT_COUNT);
  const [firstDebt] = debts;

  function settleDebt({ debtorId, creditorId, amount }: Debt): void {
    navigation.navigate('SettlementEditor', {
      settlementId: createId(),
      spaceId: space.id,
      draft: { from_member_id: debtorId, to_member_id: creditorId, amount },
    });
  }

  if (!firstDebt) {
    return (
      <RowCard>
        <ListRow
          title="Everyone is settled up"
          subtitle="Nobody owes anything."
          leading={<IconTile icon={CircleCheck} tone="green" />}
        />
      </RowCard>
    );
  }
  return (
    <Card style={styles.card}>
      <Text variant="section" color={getBalanceColor(balance)} isTabular>
        {describeBalance(balance, space.currency)}
      </Text>
      <View>
        {visibleDebts.map(debt => (
          <DebtRow
            key={debt.debtorId + debt.creditorId}
            debt={debt}
            space={space}
            onPress={() => settleDebt(debt)}
          />
        ))}
        {visibleDebts.length < debts.length && (
          <Button
            variant="text"
            label={`Show all ${debts.length}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      <Button
        isCompact
        icon={HandCoins}
        label="Settle up"
        onPress={() => settleDebt(firstDebt)}
      />
    </Card>
  );
}

interface DebtRowProps {
  debt: Debt;
  space: Space;
  onPress(): void;
}

function DebtRow({ debt, space, onPress }: DebtRowProps) {
  const { members, names } = useMembers(space.id);
  const ownMember = useAppSelector(state => selectOwnMember(state, space.id));
  const debtor = members.find(member => member.id === debt.debtorId);
  const creditor = members.find(member => member.id === debt.creditorId);
  const otherMember = debt.debtorId === ownMember?.id ? creditor : debtor;
  const reminderSheet = useDisclosure();
  const isNarrow = useIsNarrow();
  return (
    <Row gap={8}>
      <Column flex={1}>
        <ListRow
          showsFullTitle
          title={describeDebt(debt.debtorId, debt.creditorId, names)}
          value={formatMoney(debt.amount, space.currency)}
          valueColor="text"
          leading={
            !isNarrow && <Avatar name={otherMember?.name ?? ''} size={36} />
          }
          onPress={onPress}
        />
      </Column>
      {debtor && debt.creditorId === ownMember?.id && (
        <IconButton
          icon={BellRing}
          variant="inset"
          label={`Remind ${debtor.name}`}
          onPress={reminderSheet.open}
        />
      )}
      {debtor && reminderSheet.isOpen && (
        <DebtReminderSheet
          space={space}
          debtor={debtor}
          amount={debt.amount}
          onClose={reminderSheet.close}
        />
      )}
    </Row>
  );
}
