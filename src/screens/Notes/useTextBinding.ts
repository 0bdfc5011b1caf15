import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { removeUnstorableCharacters } from '@/domain/notes/content';
import type { Splice, TextKey } from '@/domain/notes/NoteDocument';
import { TextBinding, type Selection } from '@/domain/notes/TextBinding';
import type { NoteSession } from '@/redux/notes/NoteSession';

/** Returns the props that turn an input's events into splices, and keep its caret beside the same character. */
export function useTextBinding(
  session: NoteSession,
  textKey: TextKey,
  value: string,
  applySplice: (splice: Splice) => boolean,
) {
  const [binding] = useState(
    () => new TextBinding(session.document.getText(textKey)!),
  );
  const isFocusedRef = useRef(false);
  const [selection, setSelection] = useState<Selection>();

  useLayoutEffect(
    () =>
      session.subscribe(() => {
        const sharedText = session.document.getText(textKey);
        if (sharedText) {
          binding.setSharedText(sharedText);
        }
      }),
    [session, textKey, binding],
  );

  useLayoutEffect(() => {
    const newSelection = binding.recordRender(value);
    if (newSelection && isFocusedRef.current) {
      setSelection(newSelection);
    }
  }, [binding, value]);

  // A selection that stayed controlled would undo the user's next move of the caret.
  // The effect above runs first, so the state can already hold a newer selection, which must still be rendered.
  useEffect(
    () => setSelection(latest => (latest === selection ? undefined : latest)),
    [selection],
  );

  return {
    selection,
    onSelectionChange: ({ nativeEvent }) =>
      binding.recordSelection(nativeEvent.selection),
    onChangeText(typedText) {
      const text = removeUnstorableCharacters(typedText);
      if (!binding.recordInput(text, applySplice)) {
        setSelection(binding.getSelection());
      }
    },
    onFocus: () => (isFocusedRef.current = true),
    onBlur: () => (isFocusedRef.current = false),
  } satisfies TextInputProps;
}
