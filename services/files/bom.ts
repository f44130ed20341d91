const BOM = '\uFEFF';

/** The byte order mark that starts `text`, or the empty string. */
export function getBom(text: string): string {
  return text.startsWith(BOM) ? BOM : '';
}

export function stripBom(text: string): string {
  return text.slice(getBom(text).length);
}
