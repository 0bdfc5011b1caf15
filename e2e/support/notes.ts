import { expect } from '@playwright/test';
import {
  EMPTY_CONTENT,
  type Note,
  type NoteContent,
} from '@/domain/notes/content';
import type { Account, ServerDriver } from './ServerDriver';

export function createNote(
  account: Account,
  content: Partial<NoteContent>,
): Promise<string> {
  return account.createRecord('/notes', { ...EMPTY_CONTENT, ...content });
}

/** Edits the body as another device that last saw `baseBody`. */
export function editNoteBody(
  account: Account,
  noteId: string,
  baseBody: string,
  body: string,
): Promise<void> {
  return account.api.call('post', '/notes/{note_id}/edits', {
    path: { note_id: noteId },
    body: {
      base: { ...EMPTY_CONTENT, body: baseBody },
      content: { ...EMPTY_CONTENT, body },
    },
  });
}

export async function listStoredNotes(account: Account): Promise<Note[]> {
  return (
    (await account.api.call('get', '/sync', {})).changes.notes?.records ?? []
  );
}

/** Creates Priya, who accepts an invitation to the note. */
export async function createCollaborator(
  server: ServerDriver,
  owner: Account,
  noteId: string,
): Promise<Account> {
  const collaborator = await server.createAccount({
    name: 'Priya',
    email: 'priya@example.com',
    phone: null,
  });
  const { url } = await owner.api.call('post', '/invitations', {
    body: { target_kind: 'note', target_id: noteId },
  });
  await collaborator.api.sendRequest({
    method: 'post',
    url: `${url}/accept`,
    body: {},
  });
  return collaborator;
}

export async function waitForSearchResult(
  account: Account,
  query: string,
): Promise<void> {
  await expect
    .poll(
      () =>
        account.api.call('post', '/notes/search', {
          body: { query },
        }),
      'the background embedding',
    )
    .not.toEqual([]);
}
