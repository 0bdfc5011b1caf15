import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Fragment, useRef, type Ref } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  View,
  type TextInput,
  type TextInputProps,
} from 'react-native';
import { useInputColorProps, useTextProps } from '@/components';
import { OVERLAY_STYLES } from '@/components/fields/highlightOverlay';
import { getEndIndex, type Phrase } from '@/domain/tasks/quickAdd/phrases';
import { TOUCH_TARGET, useTheme, type ToneName } from '@/theme';
import { INVISIBLE_TEXT_COLOR } from '@/theme/colors';
import { getParagraphInputProps } from './paragraphInput';

const SheetTextInput = BottomSheetTextInput as unknown as typeof TextInput;

interface Highlight extends Phrase {
  tone: ToneName;
  onPress(): void;
}

interface HighlightedInputProps extends TextInputProps {
  label: string;
  value: string;
  /** In the order of `value`, without overlaps. */
  highlights: Highlight[];
  onChangeText(text: string): void;
  onSubmit(): void;
  ref: Ref<TextInput>;
}

/** A wrapping input of one paragraph, for a sheet. The return key submits it. */
export function HighlightedInput({
  label,
  value,
  highlights,
  onChangeText,
  onSubmit,
  ...props
}: HighlightedInputProps) {
  const { colors, tones } = useTheme();
  const colorProps = useInputColorProps();
  const textProps = useTextProps('composer');
  /** An input reports a tap only as a move of its caret, which typing also causes. */
  const isTappedRef = useRef(false);

  function recordTap(): boolean {
    isTappedRef.current = true;
    return false;
  }

  function handleSelection({
    start,
    end,
  }: {
    start: number;
    end: number;
  }): void {
    if (isTappedRef.current && start === end) {
      highlights
        .find(
          highlight =>
            highlight.index < start && start < getEndIndex(highlight),
        )
        ?.onPress();
    }
    isTappedRef.current = false;
  }

  function handleText(text: string): void {
    isTappedRef.current = false;
    onChangeText(text);
  }

  // An input has one text colour, so the copy draws the text while there are highlights.
  const hasHighlights = highlights.length > 0;
  const gapIndexes = [0, ...highlights.map(getEndIndex)];
  return (
    <View
      style={[OVERLAY_STYLES.container, styles.container]}
      onStartShouldSetResponderCapture={recordTap}
    >
      <NativeText
        aria-hidden
        {...textProps}
        textBreakStrategy="simple"
        style={[
          textProps.style,
          OVERLAY_STYLES.copy,
          hasHighlights && { color: colors.text },
        ]}
      >
        {highlights.map((highlight, index) => (
          <Fragment key={highlight.index}>
            {value.slice(gapIndexes[index], highlight.index)}
            <NativeText
              testID="highlight"
              style={[
                OVERLAY_STYLES.highlight,
                {
                  color: tones[highlight.tone].strong,
                  backgroundColor: tones[highlight.tone].tint,
                },
              ]}
            >
              {highlight.text}
            </NativeText>
          </Fragment>
        ))}
        {`${value.slice(gapIndexes.at(-1))} `}
      </NativeText>
      <SheetTextInput
        aria-label={label}
        textBreakStrategy="simple"
        returnKeyType="done"
        {...getParagraphInputProps(value, handleText, onSubmit)}
        {...colorProps}
        {...textProps}
        {...props}
        style={[
          textProps.style,
          OVERLAY_STYLES.input,
          hasHighlights && styles.invisibleText,
        ]}
        onSelectionChange={event =>
          handleSelection(event.nativeEvent.selection)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: TOUCH_TARGET },
  invisibleText: { color: INVISIBLE_TEXT_COLOR },
});
