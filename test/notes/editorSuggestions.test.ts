import { findSubpathRange } from '@/services/markdown/sections';
import { applySuggestion, findEditorSuggestions } from '@/services/notes/editorSuggestions';

import { appendText, NOTE_PATH, openTestNote } from './openTestNote';

const PLAN_TEXT =
  '---\naliases: [기획]\n---\n# 개요\n## **예산** 검토\n```\n# code\n```\n## C# | F#\n';

async function openNoteBesidePlan(planText = PLAN_TEXT) {
  const { vault, source, session } = await openTestNote('');
  source.setText('Plan.md', planText);
  await vault.sync.syncNow();
  await vault.index.waitUntilIdle();

  async function listCompletions(text: string, kind: 'link' | 'tag' = 'link'): Promise<string[]> {
    const suggestions = await findEditorSuggestions(vault, session, { kind, text });
    return Promise.all(
      suggestions.map((suggestion) => applySuggestion(vault, NOTE_PATH, suggestion)),
    );
  }
  return { vault, session, listCompletions };
}

test.each([
  ['Plan#', ['[[Plan#개요]]', '[[Plan#예산 검토]]', '[[Plan#C F]]']],
  ['plan#검ㅌ', ['[[Plan#예산 검토]]']],
  ['기획#ㄱㅇ', ['[[Plan#개요]]']],
  ['pl#개', ['[[Plan#개요]]']],
  ['Missing#', []],
])('completes [[%s with headings', async (text, expectedLinks) => {
  const { listCompletions } = await openNoteBesidePlan();

  expect(await listCompletions(text)).toEqual(expectedLinks);
});

test('completes a heading of a note with a BOM, CRLF and NFD text', async () => {
  const { listCompletions } = await openNoteBesidePlan('\uFEFF# 개요\r\n'.normalize('NFD'));

  expect(await listCompletions('Plan#개')).toEqual(['[[Plan#개요]]']);
});

test('completes a heading of the open note before it is saved', async () => {
  const { session, listCompletions } = await openNoteBesidePlan();

  appendText(session, '# Agenda');

  expect(await listCompletions('#')).toEqual(['[[#Agenda]]']);
});

test('a heading that is completed without its link delimiters resolves', () => {
  expect(findSubpathRange(PLAN_TEXT, 'C F')?.from).toBe(PLAN_TEXT.indexOf('## C#'));
});

test('omits the open note from the recent notes', async () => {
  const { listCompletions } = await openNoteBesidePlan();

  expect(await listCompletions('')).toEqual(['[[Plan]]']);
});

test('omits an unfinished tag that an autosave has indexed', async () => {
  const { vault, session, listCompletions } = await openNoteBesidePlan('#project');
  appendText(session, '#pro');
  await session.flush();
  await vault.index.waitUntilIdle();

  expect(await listCompletions('pro', 'tag')).toEqual(['#project']);
});
