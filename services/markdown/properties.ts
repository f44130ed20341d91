import { isMap, isScalar, isSeq, parseDocument } from 'yaml';

import { findFrontMatter } from './frontMatter';
import { isTagName } from './tagSyntax';

/** Longer front matter is searchable text, but yields no aliases or tags. */
const MAX_YAML_LENGTH = 32_768;
const INDEXED_KEY_PATTERN = /(?:alias(?:es)?|tags?)["']?[ \t]*:/i;
const NULL_SCALAR_PATTERN = /^(?:~|null|Null|NULL)$/;

export interface NoteProperties {
  aliases: string[];
  tags: string[];
}

/** Reads aliases and tags from the front matter. Invalid YAML yields neither. */
export function parseProperties(text: string): NoteProperties {
  const properties: NoteProperties = { aliases: [], tags: [] };

  for (const { key, value } of parseYamlPairs(text)) {
    const name = getScalarText(key).toLowerCase();
    if (name === 'aliases' || name === 'alias') {
      properties.aliases.push(...listValues(value, /[,\n]/));
    } else if (name === 'tags' || name === 'tag') {
      const tags = listValues(value, /[,\s]/).map((tag) => tag.replace(/^#/, ''));
      properties.tags.push(...tags.filter(isTagName));
    }
  }
  return properties;
}

function parseYamlPairs(text: string): { key: unknown; value: unknown }[] {
  const range = findFrontMatter(text)?.yamlRange;
  if (!range || range.to - range.from > MAX_YAML_LENGTH) return [];

  // Parsing YAML costs more than the rest of a typical note, so it is skipped where possible.
  const yamlText = text.slice(range.from, range.to);
  if (!INDEXED_KEY_PATTERN.test(yamlText)) return [];

  // The failsafe schema keeps values such as `007` and `2027-01-09` as they are written.
  const { errors, contents } = parseDocument(yamlText.replace(/\r\n?/g, '\n'), {
    schema: 'failsafe',
    prettyErrors: false,
    uniqueKeys: false,
  });
  return errors.length === 0 && isMap(contents) ? contents.items : [];
}

function listValues(node: unknown, separatorPattern: RegExp): string[] {
  const values = isSeq(node)
    ? node.items.map(getScalarText)
    : getScalarText(node).split(separatorPattern);
  return values.map((value) => value.replace(/\s+/g, ' ').trim()).filter((value) => value !== '');
}

function getScalarText(node: unknown): string {
  if (!isScalar(node) || typeof node.value !== 'string') return '';
  return node.type === 'PLAIN' && NULL_SCALAR_PATTERN.test(node.value) ? '' : node.value;
}
