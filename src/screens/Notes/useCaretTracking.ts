import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import {
  findSplice,
  mapOffset,
  reconcileKeystroke,
} from '@/domain/notes/textChanges';
import { useServices } from '@/hooks/useServices';

/** The longest time that a keystroke takes from the native input to JavaScript. */
const KEYSTROKE_LATENCY_MS = 300;

interface ReplacedText {
  text: string;
  replacedAt: number;
}

function filterRecent(texts: ReplacedText[], now: number): ReplacedText[] {
  return texts.filter(
    ({ replacedAt }) => now - replacedAt < KEYSTROKE_LATENCY_MS,
  );
}

/** Returns the props that keep the caret beside the same characters when someone else changes `value`. */
export function useCaretTracking(
  value: string,
  onChangeText: (text: string) => void,
) {
  const { clock } = useServices().platform;
  const input = useRef({
    text: value,
    start: 0,
    end: 0,
    isFocused: false,
  }).current;
  const replacedRef = useRef<ReplacedText[]>([]);
  const [selection, setSelection] = useState<TextInputProps['selection']>();

  useLayoutEffect(() => {
    if (input.isFocused && input.text !== value) {
      replacedRef.current = [
        ...filterRecent(replacedRef.current, clock.now()),
        { text: input.text, replacedAt: clock.now() },
      ];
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
      const previousTexts = filterRecent(replacedRef.current, clock.now()).map(
        ({ text }) => text,
      );
      replacedRef.current = [];
      onChangeText(reconcileKeystroke(previousTexts, value, typedText));
    },
    onFocus: () => (input.isFocused = true),
    onBlur: () => (input.isFocused = false),
  } satisfies TextInputProps;
}
