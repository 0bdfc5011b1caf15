import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { Column, Icon, Row, Text } from '@/components';
import { pickContent } from '@/domain/notes/content';
import { useAppSelector } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { createNote, noteSelectors } from '@/redux/notes/notes';
import { summarizeNote } from '@/text/notes';
import { formatCount } from '@/text/phrases';
import { OWNER_ONLY_LABEL } from '../../recipients';
import { ProposalCard, type ProposalProps } from './ProposalCard';

export function NoteProposal({ card }: ProposalProps<'note'>) {
  const navigation = useNavigation();
  const user = useUser();
  const note = useAppSelector(state =>
    noteSelectors.selectById(state, card.id),
  );
  const draft = pickContent(card);
  const content = note ?? draft;
  const { title } = summarizeNote(content);
  const itemCount = content.checklist.length;

  return (
    <ProposalCard
      card={card}
      hasRecord={note?.deleted_at === null}
      title={title}
      recipients={OWNER_ONLY_LABEL}
      details={[
        itemCount > 0 && {
          icon: ListChecks,
          label: formatCount(itemCount, 'item'),
        },
      ]}
      buildCreateAction={() => createNote(card.id, user, draft)}
      onEdit={() =>
        navigation.navigate('NoteEditor', { noteId: card.id, draft })
      }
    >
      {draft.body && draft.body !== title ? <Text>{draft.body}</Text> : null}
      {itemCount > 0 && (
        <Column gap={4}>
          {draft.checklist.map(item => (
            <Row key={item.id} gap={8}>
              <Icon icon={Circle} size={16} color="muted" />
              <Column flex={1}>
                <Text>{item.text}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      )}
    </ProposalCard>
  );
}
