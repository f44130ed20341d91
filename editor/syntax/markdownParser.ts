import { Autolink, parser, Table } from '@lezer/markdown';

import { blockExtensions } from './blockExtensions';
import { inlineExtensions } from './inlineExtensions';

export const markdownParser = parser.configure([
  // It would take a footnote definition for a link definition.
  { remove: ['LinkReference'] },
  Table,
  Autolink,
  blockExtensions,
  inlineExtensions,
]);
