import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import type { Splice, TextKey } from '@/domain/notes/NoteDocument';
import { TextBinding, type Selection } from '@/domain/notes/TextBinding';
import { useServices } from '@/hooks/useServices';
import type { NoteSession } from '@/redux/notes/NoteSession';

/** Returns the props that turn an input's events into splices, and keep its caret beside the same character. */
export function useTextBinding(
  session: NoteSession,
  textKey: TextKey,
  value: string,
  applySplice: (splice: Splice) => boolean,
) {
  const { clock } = useServices().platform;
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
    if (binding.recordRender(value, clock.now()) && isFocusedRef.current) {
      setSelection(binding.getSelection());
    }
  }, [binding, clock, value]);

  // A selection that stayed controlled would undo the user's next move of the caret.
  useEffect(() => setSelection(undefined), [selection]);

  return {
    selection,
    onSelectionChange: ({ nativeEvent }) =>
      binding.recordSelection(nativeEvent.selection, clock.now()),
    onChangeText(typedText) {
      // The server cannot store NUL, which pasted text can contain.
      const text = typedText.replaceAll('\0', '');
      if (!binding.recordInput(text, clock.now(), applySplice)) {
        setSelection(binding.getSelection());
      }
    },
    onFocus: () => (isFocusedRef.current = true),
    onBlur: () => (isFocusedRef.current = false),
  } satisfies TextInputProps;
}
