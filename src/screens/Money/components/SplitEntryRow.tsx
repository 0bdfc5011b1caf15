import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  ChoiceRow,
  ListRow,
  Stepper,
  Text,
  TextField,
} from '@/components';
import { useIsNarrow } from '@/hooks/layout/useIsNarrow';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { memberSelectors, selectSpaceMembers } from '@/redux/money/spaces';
import { getMemberName } from '@/text/money/expenses';
import { formatMoney } from '@/text/money/amounts';
import { useTheme } from '@/theme';
import type { SplitEntry } from '@/forms/money/splitForm';

const MAX_SHARE_COUNT = 99;
const PERCENT_FIELD_WIDTH = 100;
const AMOUNT_FIELD_WIDTH = 132;

interface SplitEntryRowProps {
  entry: SplitEntry;
  field: Exclude<keyof SplitEntry, 'memberId'>;
  currency: string;
  owedAmount: number | undefined;
  onChange(entry: SplitEntry): void;
}

export function SplitEntryRow({
  entry,
  field,
  currency,
  owedAmount,
  onChange,
}: SplitEntryRowProps) {
  const user = useUser();
  const { textScale } = useTheme();
  const isNarrow = useIsNarrow();
  const member = useAppSelector(state =>
    memberSelectors.selectById(state, entry.memberId),
  );
  const members = useAppSelector(state =>
    selectSpaceMembers(state, member?.space_id ?? ''),
  );
  if (!member) {
    return null;
  }
  const owedText =
    owedAmount === undefined
      ? 'Not included'
      : formatMoney(owedAmount, currency);
  const row = {
    title: getMemberName(member, user.id, members),
    subtitle: field === 'paid' ? undefined : owedText,
    leading: !isNarrow && <Avatar name={member.name} size={40} />,
  };

  if (field === 'equal') {
    return (
      <ChoiceRow
        {...row}
        role="checkbox"
        isChecked={entry.equal}
        onPress={() => onChange({ ...entry, equal: !entry.equal })}
      />
    );
  }
  if (field === 'shares') {
    return (
      <ListRow
        {...row}
        trailing={
          <Stepper
            label={`shares for ${member.name}`}
            value={entry.shares}
            valueText={String(entry.shares)}
            min={0}
            max={MAX_SHARE_COUNT}
            onChange={shares => onChange({ ...entry, shares })}
          />
        }
      />
    );
  }
  const isPercent = field === 'percent';
  const input = (
    <View
      style={{
        width:
          (isPercent ? PERCENT_FIELD_WIDTH : AMOUNT_FIELD_WIDTH) * textScale,
      }}
    >
      <TextField
        label={`${isPercent ? 'Percentage' : 'Amount'} for ${member.name}`}
        hidesLabel
        placeholder="0"
        inputMode="decimal"
        selectTextOnFocus
        style={styles.input}
        value={entry[field]}
        onChangeText={text => onChange({ ...entry, [field]: text })}
        trailing={
          <Text variant="chip" color="muted">
            {isPercent ? '%' : currency}
          </Text>
        }
      />
    </View>
  );
  // An amount's field is wider, and moves below the name where both do not fit.
  return isPercent ? (
    <ListRow {...row} trailing={input} />
  ) : (
    <ListRow {...row} detail={input} />
  );
}

const styles = StyleSheet.create({ input: { textAlign: 'right' } });
