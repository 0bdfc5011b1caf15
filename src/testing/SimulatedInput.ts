import { removeUnstorableCharacters } from '@/domain/notes/content';
import type { NoteDocument, TextKey } from '@/domain/notes/NoteDocument';
import { TextBinding } from '@/domain/notes/TextBinding';

interface Editor extends Pick<NoteDocument, 'spliceText'> {
  document: NoteDocument;
}

/** A text input with its own copy of the text and the caret, which starts at the end. */
export class SimulatedInput {
  text: string;
  caret: number;
  private readonly editor: Editor;
  private readonly textKey: TextKey;
  private readonly binding: TextBinding;

  constructor(editor: Editor, textKey: TextKey = 'body') {
    const sharedText = editor.document.getText(textKey)!;
    this.editor = editor;
    this.textKey = textKey;
    this.binding = new TextBinding(sharedText);
    this.text = sharedText.toString();
    this.caret = this.text.length;
  }

  /** A native input ignores a render while it has a keystroke that JavaScript has not received. */
  renderText({ isIgnored = false } = {}): void {
    const { editor, textKey } = this;
    const { content } = editor.document;
    const text =
      textKey === 'title' || textKey === 'body'
        ? content[textKey]
        : content.checklist.find(({ id }) => id === textKey)!.text;
    this.binding.setSharedText(editor.document.getText(textKey)!);
    const selection = this.binding.recordRender(text);
    if (selection && !isIgnored) {
      this.text = text;
      this.caret = selection.end;
    }
  }

  moveCaret(caret: number): void {
    this.caret = caret;
    this.binding.recordSelection({ start: caret, end: caret });
  }

  typeText(text: string): void {
    [...text].forEach(character => this.replaceBeforeCaret(0, character));
  }

  /** Replaces `length` characters in one event, as Backspace and autocorrect do. */
  replaceBeforeCaret(length: number, text: string): void {
    const start = this.caret - length;
    this.text = this.text.slice(0, start) + text + this.text.slice(this.caret);
    this.binding.recordInput(removeUnstorableCharacters(this.text), splice => {
      this.editor.spliceText(this.textKey, splice);
      return true;
    });
    this.moveCaret(start + text.length);
  }
}
