import { memo } from 'react';
import { View } from 'react-native';
import {
  ChipButton,
  ChipRow,
  Column,
  FirstSyncBoundary,
  Text,
} from '@/components';
import { useAnnouncement } from '@/hooks/device/useAnnouncement';
import { useAppDispatch } from '@/hooks/useStore';
import {
  sendMessage,
  textTyped,
  type AssistantReply,
  type Turn,
} from '@/redux/assistant/assistant';
import { useStyles } from '../AssistantScreen.styles';
import { QueryAnswer } from './answers/QueryAnswer';
import { Proposal } from './proposals/Proposal';
import { TypingIndicator } from './TypingIndicator';

interface TurnViewProps {
  turn: Turn;
  isLatest: boolean;
  now: number;
}

export const TurnView = memo(function TurnView({
  turn: { message, reply },
  isLatest,
  now,
}: TurnViewProps) {
  const styles = useStyles();
  useAnnouncement(isLatest && reply ? 'The assistant has replied' : undefined);
  return (
    <Column style={styles.turn} aria-live={isLatest ? 'polite' : 'off'}>
      <View style={styles.messageBubble}>
        <Text selectable color="onStrong">
          {message}
        </Text>
      </View>
      {reply ? (
        <>
          {reply.text ? <Text>{reply.text}</Text> : null}
          {reply.cards.map(card => (
            <Proposal key={card.id} card={card} now={now} />
          ))}
          {reply.queries.map((query, index) => (
            <FirstSyncBoundary key={index}>
              <QueryAnswer query={query} now={now} />
            </FirstSyncBoundary>
          ))}
          {reply.question && <Text variant="row">{reply.question.text}</Text>}
          {isLatest && <ReplyChips reply={reply} />}
        </>
      ) : (
        <TypingIndicator />
      )}
    </Column>
  );
});

/** An answer is sent at once; an example only fills the text field. */
function ReplyChips({
  reply: { question, examples },
}: {
  reply: AssistantReply;
}) {
  const dispatch = useAppDispatch();
  const labels = question?.answers ?? examples;
  return (
    labels.length > 0 && (
      <ChipRow>
        {labels.map(label => (
          <ChipButton
            key={label}
            tone="accent"
            label={label}
            onPress={() =>
              question
                ? dispatch(sendMessage(label))
                : dispatch(textTyped(label))
            }
          />
        ))}
      </ChipRow>
    )
  );
}
