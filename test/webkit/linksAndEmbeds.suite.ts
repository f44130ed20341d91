import type { EmbedContent } from '@/editor/messages';

import { page, setUpEditorPage } from './support/setUpEditorPage';

setUpEditorPage();

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="200" height="100"/>';
const IMAGE: EmbedContent = { kind: 'image', dataUri: `data:image/svg+xml;base64,${btoa(SVG)}` };

function createNoteContent(title: string, text: string): EmbedContent {
  return { kind: 'note', path: `dir/${title}.md`, title, text };
}

async function answerLinks(isResolved: boolean[]): Promise<void> {
  const { requestId } = await page.waitForMessage('resolveLinks');
  await page.sendMessage({ type: 'linksResolved', requestId, isResolved });
}

async function answerEmbed(content: EmbedContent): Promise<void> {
  const { requestId } = await page.waitForMessage('loadEmbed');
  await page.sendMessage({ type: 'embedLoaded', requestId, content });
  await page.getBox('.embed:not(.embed-loading)');
}

test('asks once about each link', async () => {
  await page.loadNote('[[a]] [[a|again]] [b](b.md)\n\n‸');

  await page.pressKeys('xy');

  const requests = await page.listMessages('resolveLinks');
  expect(requests.flatMap(({ links }) => links.map(({ path }) => path))).toEqual(['a', 'b.md']);
});

test('dims unresolved links, also in tables', async () => {
  await page.loadNote('[[a]] [[b]]\n\n| [[c]] |\n| - |');

  await answerLinks([true, false, false]);

  expect(await page.listTexts('.link-unresolved')).toEqual(['b', 'c']);
});

test('stops dimming a link once its note exists', async () => {
  await page.loadNote('[[a]]');
  await answerLinks([false]);

  await page.sendMessage({ type: 'refreshLinks' });
  await answerLinks([true]);

  expect(await page.listTexts('.link-unresolved')).toEqual([]);
});

test.each([
  ['![[a.svg]]', { width: 200, height: 100 }],
  ['![[a.svg|100]]', { width: 100, height: 50 }],
  ['![[a.svg#invert|100x80]]', { width: 100, height: 80 }],
  ['![alt|60](a.svg)', { width: 60, height: 30 }],
])('sizes the image %s', async (text, expectedSize) => {
  await page.loadNote(text);

  await answerEmbed(IMAGE);

  expect(await page.getBox('.embed img')).toMatchObject(expectedSize);
});

test.each<[EmbedContent, string]>([
  [{ kind: 'unavailable', reason: 'offline' }, 'Not available offline'],
  [{ kind: 'unavailable', reason: 'missing' }, 'Not in this vault'],
  [{ kind: 'image', dataUri: 'data:image/png;base64,AAAA' }, 'Could not be shown'],
])('explains why %j has no image', async (content, expectedCaption) => {
  await page.loadNote('![[a.png]]');

  await answerEmbed(content);

  expect(await page.listTexts('.embed-caption')).toEqual([expectedCaption]);
});

test('loads an offline image when the host refreshes', async () => {
  await page.loadNote('![[a.svg]]');
  await answerEmbed({ kind: 'unavailable', reason: 'offline' });

  await page.sendMessage({ type: 'refreshLinks' });
  await answerEmbed(IMAGE);

  expect(await page.getBox('.embed img')).toMatchObject({ width: 200 });
});

test.each<EmbedContent>([
  IMAGE,
  { kind: 'audio', name: 'a', detail: '' },
  { kind: 'file', name: 'a', detail: '' },
])('opens an embedded $kind on a tap', async (content) => {
  await page.loadNote('![[a]]');
  await answerEmbed(content);

  await page.click('.embed');

  expect((await page.waitForMessage('openLink')).link.path).toBe('a');
});

test('shows an embedded note without its markup', async () => {
  await page.loadNote('![[A]]');

  await answerEmbed(createNoteContent('A', '**bold** %%hidden%%text\n\n- [x] done'));

  expect(await page.listTexts('.embed-body p')).toEqual(['bold text', 'done']);
});

test('opens a link in an embedded note relative to that note', async () => {
  await page.loadNote('![[A]]');
  await answerEmbed(createNoteContent('A', '[[B]]'));

  await page.click('.embed-body [role=link]');

  const { link } = await page.waitForMessage('openLink');
  expect(link).toEqual({ path: 'B', subpath: '', sourcePath: 'dir/A.md' });
});

test('shows only the title of a note that embeds itself', async () => {
  await page.loadNote('![[A]]');

  await answerEmbed(createNoteContent('A', '![[A]]'));
  await answerEmbed(createNoteContent('A', '![[A]]'));

  expect(await page.listTexts('.embed-title')).toEqual(['A', 'A']);
});

test('stops expanding a chain of embeds at the depth limit', async () => {
  await page.loadNote('![[A]]');

  await answerEmbed(createNoteContent('A', '![[B]]'));
  await answerEmbed(createNoteContent('B', '![[C]]'));
  await answerEmbed(createNoteContent('C', '![[D]]'));

  expect(await page.listTexts('.embed-title')).toEqual(['A', 'B', 'C']);
});
