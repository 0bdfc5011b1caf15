import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Split from 'lucide-react-native/icons/split';
import Users from 'lucide-react-native/icons/users';
import {
  Banner,
  Icon,
  IconTile,
  ListRow,
  OptionRow,
  RowCard,
} from '@/components';
import { buildMemberOptions } from '@/components/money/memberOptions';
import { SpaceRow } from '@/components/money/SpaceRow';
import type { EditorForm } from '@/hooks/editors/useEditorForm';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { selectSortedSpaces, selectSpaceMembers } from '@/redux/money/spaces';
import { describeOwedAmounts } from '@/text/money/expenses';
import { createMemberNames } from '@/text/money/spaces';
import { joinDetails } from '@/text/phrases';
import { parseTotal, type ExpenseValues } from '@/forms/money/expenseForm';
import {
  findSplitProblem,
  previewOwedAmounts,
  SPLIT_MODE_LABELS,
  type SplitSide,
} from '@/forms/money/splitForm';

const SPLIT_SIDES: SplitSide[] = ['payments', 'shares'];

interface SharingCardProps {
  editorKey: string;
  editor: EditorForm<ExpenseValues>;
  onChooseSpace(spaceId: string): void;
}

/** The expense's space and, in a shared one, who paid and who owes. */
export function SharingCard({
  editorKey,
  editor: { form, values, setField },
  onChooseSpace,
}: SharingCardProps) {
  const navigation = useNavigation();
  const user = useUser();
  const { spaceId, split } = values;
  const spaces = useAppSelector(selectSortedSpaces);
  const members = useAppSelector(state => selectSpaceMembers(state, spaceId));
  const isShared =
    spaces.find(space => space.id === spaceId)?.kind === 'shared';
  const total = parseTotal(values);
  const payerTitle = values.isRefund ? 'Refunded to' : 'Paid by';
  const payerOptions = buildMemberOptions(members, user.id, member =>
    split.entries.some(entry => entry.memberId === member.id),
  );

  async function openSplitEditor(side: SplitSide): Promise<void> {
    if (await form.trigger('amount')) {
      navigation.navigate('SplitEditor', {
        editorKey,
        side,
        caption: joinDetails(
          values.note || 'Total',
          side === 'shares' &&
            split.payerId &&
            `${payerTitle.toLowerCase()} ${createMemberNames(members, user.id).getObject(split.payerId)}`,
        ),
        split: side === 'payments' ? { ...split, payerId: null } : split,
        ...total,
      });
    }
  }

  function renderProblem(side: SplitSide) {
    const problem = findSplitProblem(split, side, total);
    return (
      problem && (
        <Banner
          key={side}
          tone="danger"
          {...problem}
          onPress={() => openSplitEditor(side)}
        />
      )
    );
  }

  if (spaces.length === 1) {
    return null;
  }
  return (
    <>
      <RowCard>
        <SpaceRow value={spaceId} onChange={onChooseSpace} />
        {isShared && (
          <OptionRow
            title={payerTitle}
            leading={<Icon icon={CreditCard} />}
            options={[
              ...payerOptions,
              {
                value: null,
                title: 'Several people',
                leading: <IconTile icon={Users} size={36} />,
              },
            ]}
            value={split.payerId}
            onChange={payerId =>
              payerId
                ? setField('split', { ...split, payerId })
                : openSplitEditor('payments')
            }
          />
        )}
        {isShared && (
          <ListRow
            title="Split"
            subtitle={
              total.amount
                ? describeOwedAmounts(
                    previewOwedAmounts(split, total),
                    total.currency,
                    members,
                    user.id,
                  )
                : undefined
            }
            value={SPLIT_MODE_LABELS[split.mode]}
            leading={<Icon icon={Split} />}
            onPress={() => openSplitEditor('shares')}
          />
        )}
      </RowCard>
      {total.amount ? SPLIT_SIDES.map(renderProblem) : null}
    </>
  );
}
