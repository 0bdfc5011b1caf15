import Sparkles from 'lucide-react-native/icons/sparkles';
import {
  Column,
  IconTile,
  Illustration,
  ListRow,
  RowCard,
  ScrollArea,
  Text,
} from '@/components';
import { useAppDispatch } from '@/hooks/useStore';
import { textTyped } from '@/redux/assistant/assistant';
import { CARD_APPEARANCES } from '../cardAppearance';

const EXAMPLES = [
  {
    kind: 'reminder',
    title: 'Set a reminder',
    message: 'Remind me to pay rent on the 1st by text, then call',
  },
  { kind: 'expense', title: 'Log an expense', message: 'Spent 12.50 on lunch' },
  {
    kind: 'event',
    title: 'Plan your week',
    message: 'Dentist on Tuesday at 3pm',
  },
  {
    kind: 'note',
    title: 'Start a list',
    message: 'Make a shopping list with milk, eggs and bread',
  },
] as const;

/** The first-use state. An example fills the text field, so that the user can adapt it. */
export function Introduction() {
  const dispatch = useAppDispatch();
  return (
    <ScrollArea isForm>
      <Illustration icon={Sparkles} />
      <Column gap={4}>
        <Text variant="section" align="center">
          Say it once
        </Text>
        <Text color="muted" align="center">
          Add, change or ask in plain English. Nothing is saved or sent until
          you confirm.
        </Text>
      </Column>
      <RowCard>
        {EXAMPLES.map(({ kind, title, message }) => (
          <ListRow
            key={kind}
            title={title}
            subtitle={`“${message}”`}
            leading={<IconTile {...CARD_APPEARANCES[kind]} />}
            onPress={() => dispatch(textTyped(message))}
          />
        ))}
      </RowCard>
    </ScrollArea>
  );
}
