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
import { splitAtSentences } from '@/domain/notes/actionItems';
import { useCaretTracking } from '../useCaretTracking';
import { useStyles } from './SharedTextInput.styles';

interface SharedTextInputProps extends TextInputProps {
  label: string;
  value: string;
  variant?: TextVariant;
  color?: ForegroundColor;
  highlightedSentences?: string[];
  onChangeText(text: string): void;
  ref?: Ref<TextInput>;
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
  const colorProps = useInputColorProps();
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
        {...colorProps}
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
