import { ScrollView } from 'react-native';
import { ChipButton } from '../../../components';
import { useAppDispatch } from '../../../hooks/useStore';
import { sendMessage } from '../../../redux/assistant';
import { useStyles } from '../AssistantScreen.styles';

const SUGGESTED_MESSAGES = [
  'What’s on today?',
  'Who owes me?',
  'Alert a team',
  'What should I do next?',
  'Spending this month',
  'Am I over budget?',
];

export function Suggestions() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.suggestions}
      contentContainerStyle={styles.suggestionsContent}
    >
      {SUGGESTED_MESSAGES.map(message => (
        <ChipButton
          key={message}
          label={message}
          onPress={() => dispatch(sendMessage(message))}
        />
      ))}
    </ScrollView>
  );
}
