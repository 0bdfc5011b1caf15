import { useEffect, useLayoutEffect, useRef, useState, type Ref } from 'react';
import {
  Text as NativeText,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import {
  useTextProps,
  type ForegroundColor,
  type TextVariant,
} from '../../../components';
import { splitAtSentences } from '../../../domain/notes/actionItems';
import {
  findSplice,
  mapOffset,
  reconcileKeystroke,
} from '../../../domain/notes/textChanges';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../theme';
import { useStyles } from './SharedTextInput.styles';

/** The longest time that a keystroke takes from the native input to JavaScript. */
const KEYSTROKE_LATENCY_MS = 300;

interface SharedTextInputProps extends TextInputProps {
  label: string;
  value: string;
  variant?: TextVariant;
  color?: ForegroundColor;
  highlightedSentences?: string[];
  onChangeText(text: string): void;
  ref?: Ref<TextInput>;
}

/** Returns the props that keep the caret beside the same characters when someone else changes `value`. */
function useCaretTracking(value: string, onChangeText: (text: string) => void) {
  const { clock } = useServices().platform;
  const input = useRef({
    text: value,
    start: 0,
    end: 0,
    isFocused: false,
  }).current;
  const replacedRef = useRef<{ text: string; at: number }>(null);
  const [selection, setSelection] = useState<TextInputProps['selection']>();

  useLayoutEffect(() => {
    if (input.isFocused && input.text !== value) {
      replacedRef.current = { text: input.text, at: clock.now() };
      input.start = mapOffset(input.text, value, input.start);
      input.end = mapOffset(input.text, value, input.end);
      setSelection({ start: input.start, end: input.end });
    }
    input.text = value;
  }, [clock, input, value]);

  // A selection that stayed controlled would undo the user's next move of the caret.
  useEffect(() => setSelection(undefined), [selection]);

  return {
    selection,
    onSelectionChange: ({ nativeEvent }) =>
      Object.assign(input, nativeEvent.selection),
    onChangeText(typedText) {
      // Someone else's edit can arrive before the selection event of this keystroke.
      const splice = findSplice(input.text, typedText);
      input.end = Math.min(
        splice.start + splice.text.length,
        input.end + typedText.length - input.text.length,
      );
      input.start = input.end;
      input.text = typedText;
      const replaced = replacedRef.current;
      const isRecent =
        replaced && clock.now() - replaced.at < KEYSTROKE_LATENCY_MS;
      replacedRef.current = null;
      onChangeText(
        isRecent
          ? reconcileKeystroke(replaced.text, value, typedText)
          : typedText,
      );
    },
    onFocus: () => (input.isFocused = true),
    onBlur: () => (input.isFocused = false),
  } satisfies TextInputProps;
}

/** A borderless input that grows with its text, for a value that other people edit at the same time. */
export function SharedTextInput({
  label,
  value,
  variant = 'body',
  color,
  highlightedSentences = [],
  style,
  onChangeText,
  onFocus,
  ...props
}: SharedTextInputProps) {
  const styles = useStyles();
  const { colors, colorScheme, tones } = useTheme();
  const textProps = useTextProps(variant, color);
  // The server cannot store NUL, which pasted text can contain.
  const caretProps = useCaretTracking(value, text =>
    onChangeText(text.replaceAll('\0', '')),
  );

  return (
    <View style={styles.container}>
      <NativeText
        aria-hidden
        {...textProps}
        textBreakStrategy="simple"
        style={[textProps.style, styles.highlights, style]}
      >
        {splitAtSentences(`${value} `, highlightedSentences).map(
          (part, index) => (
            <NativeText key={index} style={index % 2 === 1 && styles.highlight}>
              {part}
            </NativeText>
          ),
        )}
      </NativeText>
      <TextInput
        multiline
        aria-label={label}
        value={value}
        scrollEnabled={false}
        textBreakStrategy="simple"
        placeholderTextColor={colors.mutedText}
        selectionColor={tones.accent.base}
        keyboardAppearance={colorScheme}
        {...textProps}
        {...props}
        {...caretProps}
        style={[textProps.style, styles.input, style]}
        onFocus={event => {
          caretProps.onFocus();
          onFocus?.(event);
        }}
      />
    </View>
  );
}
