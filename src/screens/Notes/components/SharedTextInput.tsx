import type { Ref } from 'react';
import {
  Text as NativeText,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import {
  useInputColorProps,
  useTextProps,
  type ForegroundColor,
  type TextVariant,
} from '@/components';
import { OVERLAY_STYLES } from '@/components/fields/highlightOverlay';
import { splitAtSentences } from '@/domain/notes/actionItems';
import type { Splice, TextKey } from '@/domain/notes/NoteDocument';
import type { NoteSession } from '@/redux/notes/NoteSession';
import { useTheme } from '@/theme';
import { spliceText } from '../contentChanges';
import { useTextBinding } from '../useTextBinding';

interface SharedTextInputProps extends TextInputProps {
  session: NoteSession;
  textKey: TextKey;
  label: string;
  value: string;
  variant?: TextVariant;
  color?: ForegroundColor;
  highlightedSentences?: string[];
  /** For a text of one line: receives the text with a typed or pasted line break, which is then not saved. */
  onLineBreak?(text: string): void;
  ref?: Ref<TextInput>;
}

/** A borderless input that grows with its text, for a value that other people edit at the same time. */
export function SharedTextInput({
  session,
  textKey,
  label,
  value,
  variant = 'body',
  color,
  highlightedSentences = [],
  style,
  onLineBreak,
  onFocus,
  ...props
}: SharedTextInputProps) {
  const highlightStyle = [
    OVERLAY_STYLES.highlight,
    { backgroundColor: useTheme().tones.accent.tint },
  ];
  const colorProps = useInputColorProps();
  const textProps = useTextProps(variant, color);
  const bindingProps = useTextBinding(session, textKey, value, applySplice);

  function applySplice(splice: Splice): boolean {
    const { index, remove, insert } = splice;
    const text = value.slice(0, index) + insert + value.slice(index + remove);
    if (onLineBreak && insert.includes('\n')) {
      onLineBreak(text);
      return false;
    }
    return spliceText(session, textKey, splice, text);
  }

  return (
    <View style={OVERLAY_STYLES.container}>
      <NativeText
        aria-hidden
        {...textProps}
        textBreakStrategy="simple"
        style={[textProps.style, OVERLAY_STYLES.copy, style]}
      >
        {splitAtSentences(`${value} `, highlightedSentences).map(
          (part, index) => (
            <NativeText key={index} style={index % 2 === 1 && highlightStyle}>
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
        {...colorProps}
        {...textProps}
        {...props}
        {...bindingProps}
        style={[textProps.style, OVERLAY_STYLES.input, style]}
        onFocus={event => {
          bindingProps.onFocus();
          onFocus?.(event);
        }}
      />
    </View>
  );
}
