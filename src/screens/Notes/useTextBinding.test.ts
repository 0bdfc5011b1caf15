import { act, renderHook } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { NoteSession } from '@/redux/notes/NoteSession';
import type { ApiClient } from '@/services/api/ApiClient';
import { buildNote } from '@/testing/records';
import { createTestStore } from '@/testing/store';
import { useTextBinding } from './useTextBinding';

jest.useFakeTimers();

test('the caret follows an edit that is rendered while the previous selection is released', () => {
  const note = buildNote({ body: 'tea' });
  const store = createTestStore({ notes: [note] });
  const session = new NoteSession({ store, api: {} as ApiClient }, note.id);
  const remoteBodies = ['a tea', 'a hot tea'];
  const caretIndexes: number[] = [];

  function applyRemoteEdit(setValue: (body: string) => void) {
    const body = remoteBodies.shift();
    if (body) {
      session.document.writeContent({ body });
      setValue(body);
    }
  }
  const { result } = renderHook(() => {
    const [value, setValue] = useState(note.body);
    const { selection, onFocus } = useTextBinding(
      session,
      'body',
      value,
      () => true,
    );
    useEffect(() => {
      if (selection) {
        caretIndexes.push(selection.start);
        applyRemoteEdit(setValue);
      }
    }, [selection]);
    return { setValue, onFocus };
  });
  result.current.onFocus();

  act(() => applyRemoteEdit(result.current.setValue));

  expect(caretIndexes).toEqual(['a tea'.length, 'a hot tea'.length]);
});
