import { ChangeSet, type ChangeSpec, type Text } from '@codemirror/state';

import { createDocument } from '@/services/notes/noteBuffer';
import { StampTracker, type LineStamp } from '@/services/recording/stamps/stampTracker';

const AUDIO_ID = 1;

/** The lines of `document`, each stamped one followed by `@<offset in seconds>`. */
export function annotateLines(document: Text, stamps: readonly LineStamp[]): string[] {
  const lines = document.toJSON();
  for (const { position, offsetMs } of stamps) {
    lines[document.lineAt(position).number - 1] += ` @${offsetMs / 1000}`;
  }
  return lines;
}

/** Drives a `StampTracker`. An edit with `offsetSeconds` happens during a recording. */
export class StampedDocument {
  private document: Text;
  private readonly tracker: StampTracker;

  constructor(text = '') {
    this.document = createDocument(text);
    this.tracker = new StampTracker(this.document);
  }

  /** A saved recording in which line N was typed after N × 10 seconds. */
  static createRecorded(lines: readonly string[]): StampedDocument {
    const note = new StampedDocument();
    lines.forEach((line, index) => note.typeText(index > 0 ? `\n${line}` : line, (index + 1) * 10));
    return note.reopenAs(lines);
  }

  applyEdit(changeSpec: ChangeSpec, offsetSeconds?: number): void {
    const changes = ChangeSet.of(changeSpec, this.document.length);
    const getOffsetMs = offsetSeconds === undefined ? undefined : () => offsetSeconds * 1000;
    this.document = changes.apply(this.document);
    this.tracker.applyEdit(changes, this.document, getOffsetMs);
  }

  typeText(text: string, offsetSeconds?: number): void {
    for (const insert of text)
      this.applyEdit({ from: this.document.length, insert }, offsetSeconds);
  }

  replaceText(oldText: string, insert: string, offsetSeconds?: number): void {
    const from = this.document.toString().indexOf(oldText);
    this.applyEdit({ from, to: from + oldText.length, insert }, offsetSeconds);
  }

  /** Saves the stamps, and loads them for a note that now consists of `lines`. */
  reopenAs(lines: readonly string[]): StampedDocument {
    const note = new StampedDocument(lines.join('\n'));
    const storedStamps = [null, AUDIO_ID].flatMap((audioId) => this.tracker.exportStamps(audioId));
    note.tracker.importStamps(AUDIO_ID, storedStamps);
    return note;
  }

  listLines(): string[] {
    return annotateLines(this.document, this.tracker.listStamps());
  }
}
