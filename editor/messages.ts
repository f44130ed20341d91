/**
 * The protocol between the app (the host) and the editor page. Each message is one JSON string.
 * Positions are UTF-16 offsets into the editor text, which has LF line endings and no BOM.
 */
import type { ChangeSet } from '@codemirror/state';

import type { TextRange } from '@/services/markdown/textRange';

export type { TextRange };

/** The changes of one set are sorted, do not overlap, and all refer to the text before the set. */
export interface TextChange extends TextRange {
  insert: string;
}

export function listTextChanges(changes: ChangeSet): TextChange[] {
  const textChanges: TextChange[] = [];
  changes.iterChanges((from, to, _newFrom, _newTo, inserted) => {
    textChanges.push({ from, to, insert: inserted.toString() });
  });
  return textChanges;
}

export type EditorColorName =
  | 'text'
  | 'secondaryText'
  | 'markup'
  | 'accent'
  | 'accentFill'
  | 'onAccentFill'
  | 'tint'
  | 'card'
  | 'cardBorder'
  | 'mutedFill'
  | 'divider'
  | 'border'
  | 'outline'
  | 'searchHighlight'
  | 'red'
  | 'orange'
  | 'yellow'
  | 'green'
  | 'cyan'
  | 'blue'
  | 'purple';

/** Interface text that the page shows or gives to VoiceOver. */
export interface EditorLabels {
  /** The accessible name of the text area. */
  editor: string;
  /** Shown in an empty note. */
  placeholder: string;
  /** The title of the front matter block. */
  properties: string;
  /** Precedes the time in the accessible name of a line stamp, as in "Play from 0:42". */
  playFrom: string;
  embedLoading: string;
  embedMissing: string;
  embedOffline: string;
  embedFailed: string;
}

export interface EditorAppearance {
  colorScheme: 'light' | 'dark';
  colors: Record<EditorColorName, string>;
  /** The Dynamic Type multiplier; 1 is the default size. */
  fontScale: number;
  /** The BCP 47 tag of the interface language. */
  language: string;
  labels: EditorLabels;
}

/** What the host keeps in order to reopen a note where the user left it. */
export interface EditorPosition {
  selection: TextRange;
  /** The start of the first visible line, and the pixels of that line above the viewport. */
  scroll: { position: number; offsetPx: number };
}

export type EditorFormat =
  | 'heading'
  | 'bold'
  | 'italic'
  | 'strikethrough'
  | 'highlight'
  | 'list'
  | 'numberedList'
  | 'checkbox'
  | 'quote'
  | 'code'
  | 'link';

export type EditorCommand = EditorFormat | 'table' | 'indent' | 'outdent' | 'undo' | 'redo';

export interface EditorStatus {
  isFocused: boolean;
  activeFormats: EditorFormat[];
  canUndo: boolean;
  canRedo: boolean;
}

/** A wiki link or a Markdown link to a file in the vault. */
export interface EditorLink {
  /** Percent-decoded and without the subpath; empty for a link into the same note. */
  path: string;
  /** The text after the first `#`, such as `Heading`, `A#B` or `^id`; empty when there is none. */
  subpath: string;
  /** The vault path of the embedded note that holds the link; null for the open note. */
  sourcePath: string | null;
}

export type EmbedContent =
  | { kind: 'image'; dataUri: string }
  /** `text` is the embedded section or block only, without front matter. */
  | { kind: 'note'; path: string; title: string; text: string }
  /** A card that sends `openLink` when tapped. `detail` is a caption, such as a size. */
  | { kind: 'audio' | 'file'; name: string; detail: string }
  | { kind: 'unavailable'; reason: 'missing' | 'offline' | 'failed' };

/** The text between `[[` or `#` and the caret. */
export interface SuggestionQuery {
  kind: 'link' | 'tag';
  text: string;
}

/** While the list is visible it takes the arrow keys and Tab, and with a selected row also Return. */
export interface SuggestionList {
  isVisible: boolean;
  hasSelection: boolean;
}

export type SuggestionKeyAction = 'next' | 'previous' | 'accept';

export interface LoadMessage {
  type: 'load';
  /** Chosen by the host and repeated in replies, so that it can drop those of an earlier load. */
  documentId: string;
  /** The page's version of the text starts here and rises by one with each `change`. */
  version: number;
  text: string;
  isReadOnly: boolean;
  /** One level of list indentation: a tab (the default) or spaces. */
  indentText?: string;
  position?: EditorPosition;
}

export interface EditorStamp {
  id: string;
  /** Any position in the stamped line. */
  position: number;
  /** The formatted time, such as `4:18`. */
  label: string;
}

export type HostMessage =
  /** Sent after `ready` and before `load`, and again whenever the appearance changes. */
  | { type: 'setAppearance'; appearance: EditorAppearance }
  /** The height of the native views that cover the bottom of the page; the caret stays above. */
  | { type: 'setBottomInset'; heightPx: number }
  | LoadMessage
  /**
   * The page alone orders edits. It answers with a `change` that carries `editId`, or with
   * `editRejected` when its version is not `baseVersion`. The edit is not an undo step.
   */
  | { type: 'applyEdit'; editId: number; baseVersion: number; changes: TextChange[] }
  /** Answered by `text`; resynchronises a replica that missed a version. */
  | { type: 'requestText' }
  | { type: 'ping' }
  | { type: 'focus' }
  | { type: 'blur' }
  | { type: 'runCommand'; command: EditorCommand }
  /** Inserts `text`, such as an embed, on its own line at the caret. */
  | { type: 'insertBlock'; text: string }
  /** Applies until the current `suggestionQuery` ends. */
  | { type: 'setSuggestionList'; list: SuggestionList }
  /** Replaces the whole link or tag at the caret with `text`, such as `[[A|b]]` or `#tag`. */
  | { type: 'acceptSuggestion'; text: string }
  /** Scrolls to `range` and highlights it, or highlights its line when it is empty. */
  | { type: 'reveal'; range: TextRange }
  /** Matches literal text, ignoring case and Unicode form. An empty query ends the search. */
  | { type: 'find'; query: string }
  | { type: 'stepMatch'; direction: 'next' | 'previous' }
  | { type: 'replaceMatches'; scope: 'current' | 'all'; replacement: string }
  /** Answers `resolveLinks`, in the order of its `links`. */
  | { type: 'linksResolved'; requestId: number; isResolved: boolean[] }
  | { type: 'embedLoaded'; requestId: number; content: EmbedContent }
  /** Sent when the vault or the connection changed: the page asks for links and embeds again. */
  | { type: 'refreshLinks' }
  /** Positions refer to `version`; the page carries them through later changes. */
  | { type: 'setStamps'; version: number; stamps: EditorStamp[]; isSeekable: boolean }
  | { type: 'setPlayingStamp'; stampId: string | null };

export type PageMessage =
  | { type: 'ready' }
  /** Sent at once for every edit. `length` is that of the resulting text. */
  | {
      type: 'change';
      documentId: string;
      version: number;
      changes: TextChange[];
      length: number;
      editId?: number;
    }
  | { type: 'editRejected'; documentId: string; editId: number }
  | { type: 'text'; documentId: string; version: number; text: string }
  /** `documentId` is empty when the page has loaded no note. */
  | { type: 'pong'; documentId: string; version: number }
  | { type: 'status'; status: EditorStatus }
  | { type: 'position'; documentId: string; position: EditorPosition }
  | { type: 'suggestionQuery'; query: SuggestionQuery | null }
  | { type: 'suggestionKey'; action: SuggestionKeyAction }
  /** `matchIndex` is -1 without a match. `isTruncated` means that counting stopped at its limit. */
  | { type: 'findResult'; matchCount: number; matchIndex: number; isTruncated: boolean }
  | { type: 'resolveLinks'; requestId: number; links: EditorLink[] }
  | { type: 'loadEmbed'; requestId: number; link: EditorLink }
  /** A tap on a link, an image or an embed card, whether or not it is resolved. */
  | { type: 'openLink'; link: EditorLink }
  /** A tap on a link with a scheme, any scheme: the host decides whether to open it. */
  | { type: 'openUrl'; url: string }
  /** `tag` has no `#`. */
  | { type: 'openTag'; tag: string }
  | { type: 'seekStamp'; stampId: string }
  /** A checkbox was tapped; its `change` precedes this. For haptic feedback. */
  | { type: 'taskToggled' }
  /** Command with a key that the host handles. The page handles B, I and K itself. */
  | { type: 'shortcut'; key: 'f' | 'n' | 'o' };

export type PageMessageOfType<Type> = Extract<PageMessage, { type: Type }>;
