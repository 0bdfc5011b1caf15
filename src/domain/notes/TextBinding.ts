import { simpleDiffStringWithCursor } from 'lib0/diff';
import * as Y from 'yjs';
import type { Splice } from './NoteDocument';

/** The longest time that a render takes to reach a native input, and its event to be queued for JavaScript. */
export const INPUT_LATENCY_MS = 300;
/** Attaches a position to the preceding character, so that other people's insertions there go after it. */
const ASSOCIATE_LEFT = -1;
/** Without a JIT, comparing a long text character by character takes most of a frame. */
const BLOCK_LENGTH = 500;

export interface Selection {
  start: number;
  end: number;
}

/** A text that the input has had, and its selection. */
interface InputState extends Selection {
  text: string;
  /** The selection in the shared text. */
  positions: Record<keyof Selection, Y.RelativePosition>;
}

/**
 * Translates between a text input's events and a shared text, with the selection as relative positions.
 * A native input runs on another thread and reports only its new text, which can stem from a text that a render
 * has just replaced. The state that needs the smallest splice is taken as the origin.
 */
export class TextBinding {
  private sharedText: Y.Text;
  private latestState: InputState;
  /** The most recently replaced state is first. */
  private replacedStates: InputState[] = [];

  constructor(sharedText: Y.Text) {
    this.sharedText = sharedText;
    this.latestState = this.createState(
      sharedText.toString(),
      createCaret(sharedText.length),
    );
  }

  getSelection(): Selection {
    return this.resolveSelection(this.latestState);
  }

  /** Moves the selection to the same indexes of `sharedText`, which is an equal text in another document. */
  setSharedText(sharedText: Y.Text): void {
    if (sharedText !== this.sharedText) {
      for (const state of this.listStates()) {
        state.positions = createPositions(
          sharedText,
          this.resolveSelection(state),
        );
      }
      this.sharedText = sharedText;
    }
  }

  /** Records that the input was given `text`, and returns its new selection, or null if it already had `text`. */
  recordRender(text: string): Selection | null {
    const replacedState = this.latestState;
    if (text === replacedState.text) {
      return null;
    }
    const selection = this.getSelection();
    this.latestState = { ...replacedState, ...selection, text };
    this.replacedStates.unshift(replacedState);
    // Unlike a comparison with the clock, a timer runs after the events that a blocked thread has delayed.
    setTimeout(() => {
      this.replacedStates = this.replacedStates.filter(
        state => state !== replacedState,
      );
    }, INPUT_LATENCY_MS);
    return selection;
  }

  /** Ignores the events that only report the result of a render or a keystroke. */
  recordSelection({ start, end }: Selection): void {
    const isKnown = this.listStates().some(
      state => state.start === start && state.end === end,
    );
    if (!isKnown) {
      this.latestState = this.createState(this.latestState.text, {
        start,
        end,
      });
    }
  }

  /** Passes the change that resulted in `typedText` to `applySplice`, which returns whether it applied it. */
  recordInput(
    typedText: string,
    applySplice: (splice: Splice) => boolean,
  ): boolean {
    const [change] = this.listStates()
      .filter(state => state.text !== typedText)
      .map(state => ({ state, splice: findSplice(state, typedText) }))
      .sort((a, b) => measureSplice(a.splice) - measureSplice(b.splice));
    if (!change) {
      return false;
    }
    const { state, splice } = change;
    const sharedSplice = this.translateSplice(state, splice);
    if (!applySplice(sharedSplice)) {
      return false;
    }
    // Autocorrect changes letters before the caret, and forward deletion those after it.
    const caret = Math.max(
      splice.index + splice.insert.length,
      state.end + typedText.length - state.text.length,
    );
    this.latestState = this.createState(
      typedText,
      createCaret(caret),
      createCaret(caret + sharedSplice.index - splice.index),
    );
    this.replacedStates = [];
    return true;
  }

  /** Returns `splice` for the shared text. It removes nothing if another person has changed its range. */
  private translateSplice(state: InputState, splice: Splice): Splice {
    const { start, end } = this.resolveSelection(state);
    const shift = start - state.start;
    const rangeStart = Math.min(splice.index, state.start);
    const rangeEnd = Math.max(splice.index + splice.remove, state.start);
    const isRangeUnchanged =
      rangeStart === rangeEnd ||
      this.sharedText.toString().slice(rangeStart + shift, rangeEnd + shift) ===
        state.text.slice(rangeStart, rangeEnd);
    return isRangeUnchanged
      ? { ...splice, index: splice.index + shift }
      : { ...splice, index: end, remove: 0 };
  }

  /** Returns the latest state first. */
  private listStates(): InputState[] {
    return [this.latestState, ...this.replacedStates];
  }

  private createState(
    text: string,
    selection: Selection,
    sharedSelection = selection,
  ): InputState {
    const positions = createPositions(this.sharedText, sharedSelection);
    return { text, ...selection, positions };
  }

  private resolveSelection({ positions }: InputState): Selection {
    const getIndex = (position: Y.RelativePosition) =>
      Y.createAbsolutePositionFromRelativePosition(
        position,
        this.sharedText.doc!,
      )?.index ?? 0;
    return mapSelection(positions, getIndex);
  }
}

function createCaret(index: number): Selection {
  return { start: index, end: index };
}

function createPositions(sharedText: Y.Text, selection: Selection) {
  const createPosition = (index: number) =>
    Y.createRelativePositionFromTypeIndex(
      sharedText,
      Math.min(index, sharedText.length),
      ASSOCIATE_LEFT,
    );
  return mapSelection(selection, createPosition);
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
