import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import Heading from 'lucide-react-native/icons/heading';
import Highlighter from 'lucide-react-native/icons/highlighter';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Redo from 'lucide-react-native/icons/redo-2';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Table from 'lucide-react-native/icons/table';
import TextQuote from 'lucide-react-native/icons/text-quote';
import Undo from 'lucide-react-native/icons/undo-2';

import type { EditorCommand } from '@/editor/messages';

export type ToolbarItemName = EditorCommand | 'photo' | 'file';

/** The first six fit on the smallest phone without scrolling. */
export const TOOLBAR_ITEMS: readonly { name: ToolbarItemName; icon: LucideIcon }[] = [
  { name: 'heading', icon: Heading },
  { name: 'bold', icon: Bold },
  { name: 'list', icon: List },
  { name: 'checkbox', icon: SquareCheck },
  { name: 'code', icon: Code },
  { name: 'link', icon: Link },
  { name: 'undo', icon: Undo },
  { name: 'redo', icon: Redo },
  { name: 'indent', icon: ListIndentIncrease },
  { name: 'outdent', icon: ListIndentDecrease },
  { name: 'italic', icon: Italic },
  { name: 'photo', icon: ImagePlus },
  { name: 'file', icon: Paperclip },
  { name: 'numberedList', icon: ListOrdered },
  { name: 'quote', icon: TextQuote },
  { name: 'table', icon: Table },
  { name: 'highlight', icon: Highlighter },
  { name: 'strikethrough', icon: Strikethrough },
];
