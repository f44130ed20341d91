import { encodeText } from './bytes';
import { getAssetsPath, isNotePath } from './paths';

const MAX_NAME_BYTES = 255;

/**
 * Measured in NFD, which Apple file systems use and which triples the size of Hangul. A note is
 * measured by the longer name of its assets directory.
 */
export function isNameTooLong(name: string): boolean {
  const longestName = isNotePath(name) ? getAssetsPath(name) : name;
  return encodeText(longestName.normalize('NFD')).length > MAX_NAME_BYTES;
}

/** The longest prefix of `stem` that makes a valid name together with `ending`. */
export function shortenStem(stem: string, ending: string): string {
  if (!isNameTooLong(stem + ending)) return stem;
  const characters = [...stem];
  while (characters.length > 1 && isNameTooLong(characters.join('') + ending)) characters.pop();
  // OneDrive and Windows reject a name that ends with a space or a period.
  return characters.join('').replace(/(.)[ .]+$/, '$1');
}
