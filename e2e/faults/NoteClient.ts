import { expect } from '@playwright/test';
import type { NoteContent } from '@/domain/notes/content';
import type { TextKey } from '@/domain/notes/NoteDocument';
import { selectQueuedEdits } from '@/redux/notes/noteEdits';
import { NoteSession } from '@/redux/notes/NoteSession';
import { SimulatedInput } from '@/testing/SimulatedInput';
import type { Account } from '../support/ServerDriver';
import { SimulatedDevice } from './SimulatedDevice';

const POLL_OPTIONS = { intervals: [50], timeout: 30_000 };

/** A device that has one note open. */
export class NoteClient {
  readonly device: SimulatedDevice;
  private readonly account: Account;
  private readonly noteId: string;
  private session!: NoteSession;
  private stopSession!: () => void;

  constructor(account: Account, noteId: string) {
    this.account = account;
    this.noteId = noteId;
    this.device = new SimulatedDevice(account);
  }

  get content(): NoteContent {
    return this.session.document.content;
  }

  /** Resolves once the editor is live. */
  async startProcess(): Promise<void> {
    await this.device.startProcess();
    await this.device.runSyncCycle();
    this.session = new NoteSession(
      { store: this.device.store, api: this.account.api },
      this.noteId,
    );
    this.stopSession = this.session.start();
    await expect.poll(() => this.session.isLive, POLL_OPTIONS).toBe(true);
  }

  async killProcess(): Promise<void> {
    await this.device.killProcess();
    this.stopSession();
  }

  focusInput(textKey: TextKey): SimulatedInput {
    const input = new SimulatedInput(this.session, textKey);
    this.session.subscribe(() => queueMicrotask(() => input.renderText()));
    return input;
  }

  async waitForEmptyQueue(): Promise<void> {
    const { getState } = this.device.store;
    await expect
      .poll(() => selectQueuedEdits(getState(), this.noteId), POLL_OPTIONS)
      .toEqual([]);
  }
}
