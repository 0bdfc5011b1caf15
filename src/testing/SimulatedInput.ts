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
    const sharedText = this.editor.document.getText(this.textKey)!;
    const text = sharedText.toString();
    this.binding.setSharedText(sharedText);
    if (this.binding.recordRender(text, Date.now()) && !isIgnored) {
      this.text = text;
      this.caret = this.binding.getSelection().end;
    }
  }

  moveCaret(caret: number): void {
    this.caret = caret;
    this.binding.recordSelection({ start: caret, end: caret }, Date.now());
  }

  typeText(text: string): void {
    [...text].forEach(character => this.replaceBeforeCaret(0, character));
  }

  /** Replaces `length` characters in one event, as Backspace and autocorrect do. */
  replaceBeforeCaret(length: number, text: string): void {
    const start = this.caret - length;
    this.text = this.text.slice(0, start) + text + this.text.slice(this.caret);
    this.binding.recordInput(this.text, Date.now(), splice => {
      this.editor.spliceText(this.textKey, splice);
      return true;
    });
    this.moveCaret(start + text.length);
  }
}
