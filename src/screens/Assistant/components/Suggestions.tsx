import { ScrollView } from 'react-native';
import { ChipButton } from '@/components';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { sendMessage } from '@/redux/assistant/assistant';
import { useStyles } from '../AssistantScreen.styles';

const SUGGESTED_MESSAGES = [
  'What’s on today?',
  'Who owes me?',
  'When am I free tomorrow?',
  'Alert a team',
  'What should I do next?',
  'Spending this month',
  'Am I over budget?',
];
const CANCELLATION_MESSAGES = ['Never mind'];

export function Suggestions() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  // Any other suggestion could be taken as the answer to the question.
  const messages = useAppSelector(state =>
    state.assistant.turns.at(-1)?.reply?.question
      ? CANCELLATION_MESSAGES
      : SUGGESTED_MESSAGES,
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.suggestions}
      contentContainerStyle={styles.suggestionsContent}
    >
      {messages.map(message => (
        <ChipButton
          key={message}
          label={message}
          onPress={() => dispatch(sendMessage(message))}
        />
      ))}
    </ScrollView>
  );
}
