/** The form in which text is compared: NFC and lowercase. */
export function normalizeText(text: string): string {
  // `toLowerCase` maps Σ by its position in a word, which would make a substring differ from its
  // occurrence in the full text.
  return text.normalize('NFC').toLowerCase().replaceAll('ς', 'σ');
}
