import { simpleDiffStringWithCursor } from 'lib0/diff';
import * as Y from 'yjs';
import type { Splice } from './NoteDocument';

/** The longest time that an event takes from a native input to JavaScript. */
const INPUT_LATENCY_MS = 300;
/** Attaches a position to the preceding character, so that other people's insertions there go after it. */
const ASSOCIATE_LEFT = -1;
/** Without a JIT, comparing a long text character by character takes most of a frame. */
const BLOCK_LENGTH = 500;

export interface Selection {
  start: number;
  end: number;
}

interface InputState extends Selection {
  text: string;
  /** Infinity for the latest state. */
  replacedAt: number;
}

/**
 * Translates between a text input's events and a shared text, with the selection as relative positions.
 * A native input runs on another thread, so an event can refer to a text that was replaced a moment ago.
 */
export class TextBinding {
  private sharedText: Y.Text;
  private positions: Record<keyof Selection, Y.RelativePosition>;
  private latestState: InputState;
  private replacedStates: InputState[] = [];

  constructor(sharedText: Y.Text) {
    const selection = { start: sharedText.length, end: sharedText.length };
    this.sharedText = sharedText;
    this.positions = this.createPositions(selection);
    this.latestState = createState(sharedText.toString(), selection);
  }

  getSelection(): Selection {
    const getIndex = (position: Y.RelativePosition) =>
      Y.createAbsolutePositionFromRelativePosition(
        position,
        this.sharedText.doc!,
      )?.index ?? 0;
    return mapSelection(this.positions, getIndex);
  }

  /** Moves the selection to the same indexes of `sharedText`, which is an equal text in another document. */
  setSharedText(sharedText: Y.Text): void {
    if (sharedText !== this.sharedText) {
      const selection = this.getSelection();
      this.sharedText = sharedText;
      this.positions = this.createPositions(selection);
    }
  }

  /** Records that the input was given `text`. Returns false if it already had it. */
  recordRender(text: string, now: number): boolean {
    if (text === this.latestState.text) {
      return false;
    }
    this.latestState.replacedAt = now;
    this.replacedStates = this.listRecentStates(now);
    this.latestState = createState(text, this.getSelection());
    return true;
  }

  /** Ignores the events that only report the result of a render or a keystroke. */
  recordSelection({ start, end }: Selection, now: number): void {
    const isKnown = this.listRecentStates(now).some(
      state => state.start === start && state.end === end,
    );
    if (!isKnown) {
      this.resetState(createState(this.latestState.text, { start, end }), 0);
    }
  }

  /** Passes the change that resulted in `typedText` to `applySplice`, which returns whether it applied it. */
  recordInput(
    typedText: string,
    now: number,
    applySplice: (splice: Splice) => boolean,
  ): boolean {
    const [change] = this.listRecentStates(now)
      .filter(state => state.text !== typedText)
      .map(state => ({ state, splice: findSplice(state, typedText) }))
      .sort((a, b) => measureSplice(a.splice) - measureSplice(b.splice));
    if (!change) {
      return false;
    }
    const { state, splice } = change;
    const shift = this.getSelection().start - state.start;
    const index = Math.max(0, splice.index + shift);
    if (!applySplice({ ...splice, index })) {
      return false;
    }
    // Autocorrect changes letters before the caret, and forward deletion those after it.
    const caret = Math.max(
      splice.index + splice.insert.length,
      state.end + typedText.length - state.text.length,
    );
    this.resetState(
      createState(typedText, { start: caret, end: caret }),
      shift,
    );
    return true;
  }

  /** `shift` converts an index of `state.text` near the selection into an index of the shared text. */
  private resetState(state: InputState, shift: number): void {
    this.latestState = state;
    this.replacedStates = [];
    this.positions = this.createPositions({
      start: state.start + shift,
      end: state.end + shift,
    });
  }

  /** Returns the latest state first. */
  private listRecentStates(now: number): InputState[] {
    return [this.latestState, ...this.replacedStates].filter(
      state => now - state.replacedAt < INPUT_LATENCY_MS,
    );
  }

  private createPositions(selection: Selection) {
    const createPosition = (index: number) =>
      Y.createRelativePositionFromTypeIndex(
        this.sharedText,
        Math.min(index, this.sharedText.length),
        ASSOCIATE_LEFT,
      );
    return mapSelection(selection, createPosition);
  }
}

/** Converts a caret once, because each conversion traverses the shared text. */
function mapSelection<Input, Output>(
  selection: Record<keyof Selection, Input>,
  convert: (position: Input) => Output,
): Record<keyof Selection, Output> {
  const start = convert(selection.start);
  return {
    start,
    end: selection.end === selection.start ? start : convert(selection.end),
  };
}

function createState(text: string, selection: Selection): InputState {
  return { text, ...selection, replacedAt: Infinity };
}

/** The caret decides between equal splices, such as a line break typed before or after another. */
function findSplice({ text, start, end }: InputState, typedText: string) {
  const caret = Math.min(start, end + typedText.length - text.length);
  const prefixLength = measureEqualBlocks(
    caret,
    (from, to) => text.slice(from, to) === typedText.slice(from, to),
  );
  const sliceFromEnd = (source: string, from: number, to: number) =>
    source.slice(source.length - to, source.length - from);
  const suffixLength = measureEqualBlocks(
    Math.min(text.length, typedText.length) - Math.max(0, caret),
    (from, to) =>
      sliceFromEnd(text, from, to) === sliceFromEnd(typedText, from, to),
  );
  const splice = simpleDiffStringWithCursor(
    text.slice(prefixLength, text.length - suffixLength),
    typedText.slice(prefixLength, typedText.length - suffixLength),
    caret - prefixLength,
  );
  return { ...splice, index: splice.index + prefixLength };
}

/** Each comparison includes the code unit after the block, so that no changed surrogate pair is split. */
function measureEqualBlocks(
  maxLength: number,
  isRangeEqual: (from: number, to: number) => boolean,
): number {
  let length = 0;
  while (
    length + BLOCK_LENGTH < maxLength &&
    isRangeEqual(length, length + BLOCK_LENGTH + 1)
  ) {
    length += BLOCK_LENGTH;
  }
  return length;
}

function measureSplice({ remove, insert }: Splice): number {
  return remove + insert.length;
}
