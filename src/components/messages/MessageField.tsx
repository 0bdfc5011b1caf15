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
import { formatCount } from '@/text/phrases';
import { createStyles, GAP } from '@/theme';

const MAX_MESSAGE_LENGTH = 500;
const MAX_VISIBLE_LINE_COUNT = 4;
const FIELD_HEIGHT = 48;

interface MessageFieldProps {
  value: string;
  placeholder: string;
  isSendDisabled?: boolean;
  onChangeText(text: string): void;
  /** Receives the trimmed text. */
  onSend(message: string): void;
}

/** A growing text field with a Send button. */
export function MessageField({
  value,
  placeholder,
  isSendDisabled,
  onChangeText,
  onSend,
}: MessageFieldProps) {
  const styles = useStyles();
  const colorProps = useInputColorProps();
  const textProps = useTextProps('body');
  const message = value.trim();
  const excessLength = message.length - MAX_MESSAGE_LENGTH;
  const canSend = !isSendDisabled && message !== '' && excessLength <= 0;

  function submitMessage(): void {
    if (canSend) {
      onChangeText('');
      onSend(message);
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
        <View style={styles.frame}>
          {/* This invisible copy of the text gives the field its height. */}
          <Text
            aria-hidden
            numberOfLines={MAX_VISIBLE_LINE_COUNT}
            style={[styles.text, styles.sizer]}
          >
            {value || placeholder}
          </Text>
          <TextInput
            multiline
            blurOnSubmit
            aria-label="Message"
            placeholder={placeholder}
            {...colorProps}
            returnKeyType="send"
            value={value}
            onChangeText={onChangeText}
            onSubmitEditing={submitMessage}
            {...textProps}
            style={[textProps.style, styles.text, styles.input]}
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

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    borderWidth: 1,
    borderRadius: FIELD_HEIGHT / 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { paddingHorizontal: 16, paddingTop: GAP, paddingBottom: GAP },
  sizer: { opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: FIELD_HEIGHT / 2,
  },
  sendButton: { width: FIELD_HEIGHT, height: FIELD_HEIGHT },
}));
