import { assemble, disassemble } from 'es-hangul';

import type { EditorPage } from './EditorPage';

/**
 * Rewrites the end of the text as the iOS Korean keyboard does: with no composition events, it
 * deletes `deleteCount` characters and inserts `text`. A frame passes in between, which gives the
 * page every chance to redraw the line in the middle of a syllable.
 */
export async function rewriteSyllables(page: EditorPage, deleteCount: number, text: string) {
  const script = `
    const [deleteCount, text] = arguments;
    for (let index = 0; index < deleteCount; index++) {
      document.execCommand('delete');
      await waitForFrame();
    }
    document.execCommand('insertText', false, text);
    await waitForFrame();
  `;
  await page.session.runScript(script, deleteCount, text);
}

/** Types `word` one jamo at a time on the two-set layout: ㅍ, 파, 팔, 파라, 파란. */
export async function typeKorean(page: EditorPage, word: string): Promise<void> {
  const jamos = [...disassemble(word)];
  let typedText = '';
  for (const index of jamos.keys()) {
    const nextText = assemble(jamos.slice(0, index + 1));
    const deleteCount = nextText.startsWith(typedText) ? 0 : 1;
    await rewriteSyllables(page, deleteCount, nextText.slice(typedText.length - deleteCount));
    typedText = nextText;
  }
}
