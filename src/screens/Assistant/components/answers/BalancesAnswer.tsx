import { useNavigation } from '@react-navigation/native';
import { Avatar, Button, ListRow, Text } from '@/components';
import type { Space } from '@/domain/money/types';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { selectContactsById } from '@/redux/contacts/contacts';
import { selectDebts } from '@/redux/money/spaceLedger';
import {
  selectOwnMember,
  selectSharedSpaces,
  selectSpaceMembers,
} from '@/redux/money/spaces';
import { selectOwnBalance } from '@/redux/money/spending';
import { selectUnpaidFeesByClientId } from '@/redux/teams/attendanceRows';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import type { Schemas } from '@/services/api/types';
import { formatFeeTotal } from '@/text/teams/attendance';
import { describeBalance, formatMoney } from '@/text/money/amounts';
import { formatNames } from '@/text/phrases';
import { createMemberNames, describeDebt } from '@/text/money/spaces';
import { AnswerList } from './AnswerList';

export function BalancesAnswer({ query }: { query: Schemas['BalancesQuery'] }) {
  const namesSpace = query.space_id !== null || query.member_ids.length > 0;
  const namesContact = query.contact_ids.length > 0;
  return (
    <>
      {(namesSpace || !namesContact) && <SharedDebts query={query} />}
      {(namesContact || !namesSpace) && (
        <UnpaidFees contactIds={query.contact_ids} />
      )}
    </>
  );
}

/** Lists the unpaid fees of `contactIds`, or of every client if it is empty. */
function UnpaidFees({ contactIds }: { contactIds: string[] }) {
  const navigation = useNavigation();
  const feesByClientId = useAppSelector(selectUnpaidFeesByClientId);
  const contactsById = useAppSelector(selectContactsById);
  const contacts = (
    contactIds.length > 0 ? contactIds : [...feesByClientId.keys()]
  ).flatMap(id => contactsById.get(id) ?? []);
  const debtors = contacts.filter(({ id }) => feesByClientId.has(id));
  const names = formatNames(
    (debtors.length > 0 ? debtors : contacts).map(({ name }) => name),
  );
  return (
    contacts.length > 0 && (
      <AnswerList
        summary={`There are ${debtors.length > 0 ? '' : 'no '}unpaid fees for ${names}.`}
        items={debtors}
        renderItem={({ id, name }) => (
          <ListRow
            key={id}
            title={`${name} owes you`}
            value={formatFeeTotal(
              feesByClientId.get(id)!.map(({ fee }) => fee),
            )}
            valueColor="green"
            leading={<Avatar name={name} />}
            onPress={() => navigation.navigate('Person', { contactId: id })}
          />
        )}
      />
    )
  );
}

function SharedDebts({ query }: { query: Schemas['BalancesQuery'] }) {
  const navigation = useNavigation();
  const spaces = useAppSelector(selectSharedSpaces).filter(
    space => !query.space_id || space.id === query.space_id,
  );
  if (spaces.length === 0 && query.space_id) {
    return <Text>{getErrorCodeMessage('not_found')}</Text>;
  }
  if (spaces.length === 0) {
    return (
      <>
        <Text>You don’t share costs with anyone yet.</Text>
        <Button
          isCompact
          variant="secondary"
          label="Split costs with others"
          onPress={() => navigation.navigate('Spaces')}
        />
      </>
    );
  }
  return spaces.map(space => (
    <SpaceDebts key={space.id} space={space} memberIds={query.member_ids} />
  ));
}

/** Lists the debts that involve one of `memberIds`, or all debts if it is empty. */
function SpaceDebts({
  space,
  memberIds,
}: {
  space: Space;
  memberIds: string[];
}) {
  const navigation = useNavigation();
  const members = useAppSelector(state => selectSpaceMembers(state, space.id));
  const ownMember = useAppSelector(state => selectOwnMember(state, space.id));
  const balance = useAppSelector(state => selectOwnBalance(state, space.id));
  const names = createMemberNames(members, useUser().id);
  const isQueried = (memberId: string) =>
    memberIds.length === 0 || memberIds.includes(memberId);
  const debts = useAppSelector(state => selectDebts(state, space.id)).filter(
    debt => isQueried(debt.debtorId) || isQueried(debt.creditorId),
  );
  const queriedNames = members
    .filter(member => isQueried(member.id))
    .map(member => member.name);
  if (queriedNames.length === 0) {
    return null;
  }

  const statusText = debts.length > 0 ? 'Still to settle' : 'Nothing to settle';
  const balanceText =
    memberIds.length > 0
      ? `${statusText} for ${formatNames(queriedNames)}`
      : describeBalance(balance, space.currency);

  return (
    <AnswerList
      summary={`${balanceText} in ${space.name}.`}
      items={debts}
      renderItem={({ debtorId, creditorId, amount }) => (
        <ListRow
          key={`${debtorId}:${creditorId}`}
          title={describeDebt(debtorId, creditorId, names)}
          value={formatMoney(amount, space.currency)}
          valueColor={creditorId === ownMember?.id ? 'green' : 'text'}
          leading={
            <Avatar
              name={names.getSubject(
                debtorId === ownMember?.id ? creditorId : debtorId,
              )}
            />
          }
          onPress={() =>
            navigation.navigate('SpaceDetail', { spaceId: space.id })
          }
        />
      )}
    />
  );
}
