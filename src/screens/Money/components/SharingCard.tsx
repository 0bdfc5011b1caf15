import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Split from 'lucide-react-native/icons/split';
import Users from 'lucide-react-native/icons/users';
import { useRef } from 'react';
import {
  Avatar,
  Banner,
  Icon,
  IconTile,
  ListRow,
  OptionRow,
  RowCard,
} from '@/components';
import type { Space } from '@/domain/money/types';
import { moveSplitValues } from '@/forms/movedSplit';
import type { EditorForm } from '@/hooks/useEditorForm';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import {
  categorySelectors,
  selectSpaceCategories,
} from '@/redux/money/categories';
import {
  selectSortedSpaces,
  selectSpaceMembers,
  spaceSelectors,
} from '@/redux/money/spaces';
import { getMemberName } from '@/text/expenses';
import { formatMoney } from '@/text/money';
import { joinDetails } from '@/text/phrases';
import { parseTotal, type ExpenseValues } from '@/forms/expenseForm';
import {
  buildSplitValues,
  findSplitProblem,
  previewOwedAmounts,
  SPLIT_MODE_LABELS,
  type SplitSide,
  type SplitValues,
} from '@/forms/splitForm';

const SPLIT_SIDES: SplitSide[] = ['payments', 'shares'];

interface SharingCardProps {
  editorKey: string;
  editor: EditorForm<ExpenseValues>;
  /** Whether the payer and the split follow the expense to another shared space. */
  keepsSplit: boolean;
}

/** The expense's space and, in a shared one, who paid and who owes. */
export function SharingCard({
  editorKey,
  editor: { form, values, initialValues, setField },
  keepsSplit,
}: SharingCardProps) {
  const navigation = useNavigation();
  const { store } = useServices();
  const user = useUser();
  const { spaceId, split } = values;
  // The split in the original space, so that choosing several spaces in turn loses nobody.
  const sourceSplitRef = useRef(split);
  const spaces = useAppSelector(selectSortedSpaces);
  const members = useAppSelector(state =>
    selectSpaceMembers(state, spaceId),
  ).filter(member => split.entries.some(entry => entry.memberId === member.id));
  const isShared =
    spaces.find(space => space.id === spaceId)?.kind === 'shared';
  const total = parseTotal(values);
  const payerTitle = values.isRefund ? 'Refunded to' : 'Paid by';
  const payerOptions = members.map(member => ({
    value: member.id,
    title: getMemberName(member, user.id),
    leading: <Avatar name={member.name} size={36} />,
  }));

  function buildMovedSplit(target: Space): SplitValues {
    const state = store.getState();
    const sourceId = initialValues.spaceId;
    const targetMembers = selectSpaceMembers(state, target.id);
    const isBetweenSharedSpaces =
      target.kind === 'shared' &&
      spaceSelectors.selectById(state, sourceId)?.kind === 'shared';
    if (target.id === sourceId) {
      return sourceSplitRef.current;
    }
    return keepsSplit && isBetweenSharedSpaces
      ? moveSplitValues(
          sourceSplitRef.current,
          values.currency,
          selectSpaceMembers(state, sourceId),
          targetMembers,
        )
      : buildSplitValues(targetMembers, values.currency);
  }

  function chooseSpace(chosenId: string): void {
    const space = spaces.find(({ id }) => id === chosenId);
    if (!space || space.id === spaceId) {
      return;
    }
    const state = store.getState();
    const categoryName = categorySelectors.selectById(
      state,
      values.categoryId,
    )?.name;
    const category = selectSpaceCategories(state, space.id).find(
      ({ name }) => name === categoryName,
    );
    if (spaceId === initialValues.spaceId) {
      sourceSplitRef.current = split;
    }
    setField('spaceId', space.id);
    setField('categoryId', category?.id ?? null);
    setField('split', buildMovedSplit(space));
    if (space.currency !== values.baseCurrency) {
      setField('baseCurrency', space.currency);
      setField('currency', values.amount ? values.currency : space.currency);
      setField('rate', null);
    }
  }

  async function openSplitEditor(side: SplitSide): Promise<void> {
    if (await form.trigger('amount')) {
      navigation.navigate('SplitEditor', {
        editorKey,
        side,
        caption: values.note,
        split: side === 'payments' ? { ...split, payerId: null } : split,
        ...total,
      });
    }
  }

  function describeShares(): string {
    const owedAmounts = previewOwedAmounts(split, total);
    const parts = members.map(member => {
      const amount = owedAmounts.get(member.id);
      return (
        amount !== undefined &&
        `${getMemberName(member, user.id)}\u00a0${formatMoney(amount, total.currency)}`
      );
    });
    return joinDetails(...parts);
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
        <OptionRow
          title="Space"
          leading={<Icon icon={Users} />}
          options={spaces.map(space => ({
            value: space.id,
            title: space.name,
          }))}
          value={spaceId}
          onChange={chooseSpace}
        />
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
            subtitle={total.amount ? describeShares() : undefined}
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
