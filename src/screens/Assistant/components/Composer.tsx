import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { TextInput, View } from 'react-native';
import {
  FieldError,
  IconButton,
  Row,
  Text,
  useInputColorProps,
  useTextProps,
} from '@/components';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  selectIsAwaitingReply,
  sendMessage,
  textTyped,
} from '@/redux/assistant/assistant';
import { formatCount } from '@/text/phrases';
import { useStyles } from '../AssistantScreen.styles';

const MAX_MESSAGE_LENGTH = 500;
const MAX_VISIBLE_LINE_COUNT = 4;
const PLACEHOLDER = 'Ask or add anything';

export function Composer() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const colorProps = useInputColorProps();
  const textProps = useTextProps('body');
  const typedText = useAppSelector(state => state.assistant.typedText);
  const isReady = useAppSelector(
    state => state.connection.isOnline && !selectIsAwaitingReply(state),
  );
  const message = typedText.trim();
  const excessLength = message.length - MAX_MESSAGE_LENGTH;
  const canSend = isReady && message !== '' && excessLength <= 0;

  function submitMessage(): void {
    if (canSend) {
      dispatch(textTyped(''));
      dispatch(sendMessage(message));
    }
  }

  return (
    <>
      {excessLength > 0 && (
        <FieldError
          message={`That’s ${formatCount(excessLength, 'character')} too long. Send it in parts.`}
        />
      )}
      <Row align="flex-end" gap={10}>
        <View style={styles.inputFrame}>
          {/* This invisible copy of the text gives the field its height. */}
          <Text
            aria-hidden
            numberOfLines={MAX_VISIBLE_LINE_COUNT}
            style={[styles.inputText, styles.inputSizer]}
          >
            {typedText || PLACEHOLDER}
          </Text>
          <TextInput
            multiline
            blurOnSubmit
            aria-label="Message"
            placeholder={PLACEHOLDER}
            {...colorProps}
            returnKeyType="send"
            value={typedText}
            onChangeText={text => dispatch(textTyped(text))}
            onSubmitEditing={submitMessage}
            {...textProps}
            style={[textProps.style, styles.inputText, styles.input]}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="filled"
          disabled={!canSend}
          onPress={submitMessage}
          style={styles.sendButton}
        />
      </Row>
    </>
  );
}
