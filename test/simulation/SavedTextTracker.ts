const TOKEN_PATTERN = /<\d+>/g;

/** Every saved text has a unique token. Only a user who has seen a token can discard it. */
export class SavedTextTracker {
  private readonly expectedTokens = new Set<string>();
  private tokenCount = 0;

  createLine(): string {
    return `<${++this.tokenCount}> 회의\n`;
  }

  recordSave(text: string) {
    for (const token of text.match(TOKEN_PATTERN) ?? []) this.expectedTokens.add(token);
  }

  recordDiscard(text: string, retainedText = '') {
    for (const token of text.match(TOKEN_PATTERN) ?? []) {
      if (!retainedText.includes(token)) this.expectedTokens.delete(token);
    }
  }

  findMissingTokens(sourceTexts: readonly (string | null)[]): string[] {
    const sourceText = sourceTexts.join('\n');
    return [...this.expectedTokens].filter((token) => !sourceText.includes(token));
  }
}
