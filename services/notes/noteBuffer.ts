import { ChangeSet, Text } from '@codemirror/state';

import { getBom, stripBom } from '@/services/files/bom';

const LINE_ENDING_PATTERN = /\r\n?|\n/;

/** Converts the text of a file to the editor's text, which has no BOM and one kind of line break. */
export function createDocument(fileText: string): Text {
  return Text.of(stripBom(fileText).split(LINE_ENDING_PATTERN));
}

/** Returns a function that maps ascending editor positions to offsets into `body`. */
function createOffsetMapper(body: string): (position: number) => number {
  let hiddenLength = 0;
  let nextCrlfOffset = body.indexOf('\r\n');
  return (position) => {
    while (nextCrlfOffset !== -1 && nextCrlfOffset < position + hiddenLength) {
      hiddenLength += 1;
      nextCrlfOffset = body.indexOf('\r\n', nextCrlfOffset + 2);
    }
    return position + hiddenLength;
  };
}

function joinSegments(segments: readonly string[]): string {
  return segments
    .filter((segment) => segment !== '')
    .map((segment, index, nonEmptySegments) => {
      // A lone CR directly before an LF would be read back as one line break instead of two.
      const formsCrlf = segment.endsWith('\r') && nonEmptySegments[index + 1]?.startsWith('\n');
      return formsCrlf ? `${segment}\n` : segment;
    })
    .join('');
}

/** Copies everything outside `changes` verbatim. Inserted line breaks become `lineEnding`. */
function patchBody(body: string, changes: ChangeSet, lineEnding: string): string {
  const getOffset = createOffsetMapper(body);
  const segments: string[] = [];
  let copiedOffset = 0;
  changes.iterChanges((from, to, _newFrom, _newTo, inserted) => {
    segments.push(
      body.slice(copiedOffset, getOffset(from)),
      inserted.sliceString(0, inserted.length, lineEnding),
    );
    copiedOffset = getOffset(to);
  });
  segments.push(body.slice(copiedOffset));
  return joinSegments(segments);
}

/**
 * The text of one note, as the editor sees it and as its file stores it. An edit costs no more in
 * a large note than in a small one, because the file text is patched only when it is read.
 */
export class NoteBuffer {
  document: Text;
  private patchedDocument: Text;
  private unpatchedChanges: ChangeSet;
  private readonly lineEnding: string;
  /** Kept apart from `body`, where a pasted U+FEFF has an editor position like any character. */
  private readonly bom: string;
  private body: string;

  constructor(fileText: string) {
    this.bom = getBom(fileText);
    this.body = stripBom(fileText);
    this.document = createDocument(fileText);
    this.patchedDocument = this.document;
    this.unpatchedChanges = ChangeSet.empty(this.document.length);
    this.lineEnding = LINE_ENDING_PATTERN.exec(fileText)?.[0] ?? '\n';
  }

  applyChanges(changes: ChangeSet): void {
    this.document = changes.apply(this.document);
    this.unpatchedChanges = this.unpatchedChanges.compose(changes);
  }

  getFileText(): string {
    // Edits that cancel out must not replace the line endings that they deleted and restored.
    if (!this.document.eq(this.patchedDocument)) {
      this.body = patchBody(this.body, this.unpatchedChanges, this.lineEnding);
    }
    this.patchedDocument = this.document;
    this.unpatchedChanges = ChangeSet.empty(this.document.length);
    return this.bom + this.body;
  }
}
