import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { Avatar, Banner, OptionRow } from '@/components';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { selectSpaceMembers } from '@/redux/money/spaces';
import type { Schemas } from '@/services/api/types';
import { formatDecimalInput } from '@/text/money/amountInput';
import { formatMoney } from '@/text/money/amounts';
import { formatList } from '@/text/phrases';
import { describeBalances, describeOutdatedRecords } from '../importTexts';
import type { PreviewProps } from '../useImportPreview';
import { Section } from './Section';

interface SplitwiseProps {
  splitwise: Schemas['SplitwisePreview'];
}

export function PeopleSection({
  preview,
  splitwise,
  onChange,
}: PreviewProps & SplitwiseProps) {
  const user = useUser();
  const members = useAppSelector(state =>
    selectSpaceMembers(state, preview.target_id ?? ''),
  );
  const choices = splitwise.people.map(person => person.choice);
  const options = [
    { value: 'you', title: 'You' },
    ...members
      .filter(member => member.user_id !== user.id)
      .map(member => ({
        value: member.id,
        title: member.name,
        subtitle: member.is_active ? null : 'No longer in this space',
      })),
    {
      value: 'new',
      title: 'New member',
      subtitle: 'Added by name. You can invite them later',
    },
  ];

  /** A member stands for one person, so whoever had `choice` becomes a new member. */
  function choosePerson(personIndex: number, choice: string): void {
    const people = choices.map(other => (other === choice ? 'new' : other));
    people[personIndex] = choice;
    onChange({ people });
  }

  return (
    <>
      <Section title="Who is who">
        {splitwise.people.map((person, index) => (
          <OptionRow
            key={index}
            title={person.name}
            subtitle={describeBalances(person.balances)}
            leading={<Avatar name={person.name} size={36} />}
            options={options}
            value={person.choice}
            onChange={choice => choosePerson(index, choice)}
          />
        ))}
      </Section>
      <Reconciliation splitwise={splitwise} />
      {splitwise.outdated_records.length > 0 && (
        <Banner
          title={`${preview.target_name} has rows that this file doesn’t`}
          message={describeOutdatedRecords(splitwise.outdated_records)}
        />
      )}
    </>
  );
}

function Reconciliation({ splitwise }: SplitwiseProps) {
  const balances = splitwise.people.flatMap(person =>
    person.balances.map(balance => ({ name: person.name, ...balance })),
  );
  const differences = balances.flatMap(
    ({ name, amount, file_amount, currency }) =>
      file_amount === null
        ? []
        : `${name} by ${formatMoney(Math.abs(amount - file_amount), currency)}`,
  );
  const roundings = balances.flatMap(
    ({ name, rounding_difference, currency }) =>
      rounding_difference === '0'
        ? []
        : `${name} by ${formatDecimalInput(rounding_difference)} ${currency}`,
  );
  const roundingText =
    roundings.length > 0
      ? `Rounding moves ${formatList(roundings)}.`
      : undefined;

  if (differences.length > 0) {
    return (
      <Banner
        title="Balances differ from the file’s totals"
        message={`${formatList(differences)}. Check the rows below.`}
      />
    );
  }
  // The space's balances also include the outdated records.
  if (splitwise.outdated_records.length > 0) {
    return null;
  }
  return splitwise.has_totals ? (
    <Banner
      tone="green"
      icon={CircleCheck}
      title="Balances match the file’s totals"
      message={roundingText}
    />
  ) : (
    <Banner
      tone="neutral"
      icon={Info}
      title="The file has no totals to check against"
      message={roundingText}
    />
  );
}
