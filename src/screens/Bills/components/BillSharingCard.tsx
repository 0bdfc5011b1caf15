import { useNavigation, useRoute } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Split from 'lucide-react-native/icons/split';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useEffectEvent } from 'react';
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
import type { Bill } from '@/domain/bills';
import { buildSavedSplit, getDefaultSplit } from '@/domain/money/savedSplits';
import { isSplitOutdated, type BillValues } from '@/forms/money/billForm';
import {
  buildSavedSplitValues,
  parseSplit,
  previewOwedAmounts,
  SPLIT_MODE_LABELS,
  type SplitValues,
} from '@/forms/money/splitForm';
import type { EditorForm } from '@/hooks/editors/useEditorForm';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/routes';
import { selectSortedSpaces, selectSpaceMembers } from '@/redux/money/spaces';
import { parseAmountInput } from '@/text/money/amountInput';
import { describeOwedAmounts } from '@/text/money/expenses';
import { formatMoney } from '@/text/money/amounts';
import { FormerMembersBanner } from './FormerMembersBanner';
import { PrivateBillBanner } from './PrivateBillBanner';

type EditorProps = ScreenProps<'BillEditor'>;

const ANY_PAYER_OPTION = {
  value: null,
  title: 'Whoever marks it paid',
  leading: <IconTile icon={Users} size={36} />,
};

/** The bill's space and, in a shared one, who pays and who owes. */
export function BillSharingCard({
  editor: { form, values, setField },
  bill,
}: {
  editor: EditorForm<BillValues>;
  bill: Bill | undefined;
}) {
  const navigation = useNavigation<EditorProps['navigation']>();
  const { key: editorKey, params } = useRoute<EditorProps['route']>();
  const { store } = useServices();
  const user = useUser();
  const { spaceId, currency, payerId, isAutomatic } = values;
  const spaces = useAppSelector(selectSortedSpaces);
  const members = useAppSelector(state => selectSpaceMembers(state, spaceId));
  const selectedSpace = spaces.find(({ id }) => id === spaceId);
  const isShared = selectedSpace?.kind === 'shared';
  const isPrivate = bill?.space_id === spaceId && bill.is_private;
  const total = {
    amount: parseAmountInput(values.amount, currency) ?? 0,
    currency,
  };
  const ownSplit = buildSavedSplitValues(members, currency, values.split);
  const split = { ...ownSplit, payerId: payerId ?? ownSplit.payerId };
  const memberOptions = buildMemberOptions(
    members,
    user.id,
    member => member.is_active || member.id === payerId,
  );

  const applySplit = useEffectEvent((editedSplit: SplitValues) => {
    setField('split', buildSavedSplit(parseSplit(editedSplit, total), members));
    navigation.setParams({ editedSplit: undefined });
  });
  useEffect(() => {
    if (params.editedSplit) {
      applySplit(params.editedSplit);
    }
  }, [params.editedSplit]);

  function chooseSpace(chosenId: string): void {
    const space = spaces.find(({ id }) => id === chosenId);
    if (space && space.id !== spaceId) {
      setField('spaceId', space.id);
      setField('categoryId', null);
      setField('payerId', null);
      setField(
        'split',
        getDefaultSplit(space, selectSpaceMembers(store.getState(), space.id)),
      );
    }
  }

  async function openSplitEditor(): Promise<void> {
    if (await form.trigger('amount')) {
      navigation.navigate('SplitEditor', {
        editorKey,
        side: 'shares',
        caption: values.name,
        split,
        ...total,
      });
    }
  }

  if (spaces.length === 1) {
    return null;
  }
  return (
    <>
      <RowCard>
        <SpaceRow
          subtitle={
            isShared && !isPrivate ? 'Everyone there sees this bill' : undefined
          }
          value={spaceId}
          onChange={chooseSpace}
        />
        {isShared && (
          <OptionRow<string | null>
            title="Paid by"
            leading={<Icon icon={CreditCard} />}
            // The server makes the user the payer of an automatic bill that has none.
            options={
              isAutomatic ? memberOptions : [ANY_PAYER_OPTION, ...memberOptions]
            }
            value={isAutomatic ? split.payerId : payerId}
            onChange={chosenId => setField('payerId', chosenId)}
          />
        )}
        {isShared && (
          <ListRow
            title="Split"
            subtitle={
              total.amount
                ? describeOwedAmounts(
                    previewOwedAmounts(split, total),
                    currency,
                    members,
                    user.id,
                  )
                : undefined
            }
            value={SPLIT_MODE_LABELS[split.mode]}
            leading={<Icon icon={Split} />}
            onPress={openSplitEditor}
          />
        )}
      </RowCard>
      {isShared && isPrivate && (
        <PrivateBillBanner billId={bill.id} space={selectedSpace} />
      )}
      {total.amount > 0 && isSplitOutdated(values) && (
        <Banner
          tone="danger"
          title={`Amounts must total ${formatMoney(total.amount, currency)}`}
          onPress={openSplitEditor}
        />
      )}
      <FormerMembersBanner
        bill={{ payer_member_id: payerId, ...values.split }}
        members={members}
      />
    </>
  );
}
