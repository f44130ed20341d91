import { waitUntil } from '@/test/support/waitUntil';

import { Key } from './support/EditorPage';
import { page, setUpEditorPage } from './support/setUpEditorPage';

setUpEditorPage();

const SECTION =
  '## 제목\n\n본문 **굵게** [[링크]]\n\n| a | b |\n| - | - |\n| c | d |\n\n```js\n1\n```\n\n';

function getViewportHeight(): Promise<number> {
  return page.session.runScript('return innerHeight');
}

test.each([
  ['a note of 5 million characters', SECTION.repeat(70_000)],
  ['one line of a million characters', '**a** [b '.repeat(110_000)],
  ['a table of 20,000 rows', `| a |\n| - |\n${'| b |\n'.repeat(20_000)}`],
  ['5,000 nested quotes', `${'>'.repeat(5000)} `],
])('scrolls to a match at the end of %s', async (_name, textBefore) => {
  await page.loadNote(`${textBefore}needle`);

  const range = { from: textBefore.length, to: textBefore.length + 'needle'.length };
  await page.sendMessage({ type: 'reveal', range });

  const { top, bottom } = await page.getBox('mark');
  expect(top).toBeGreaterThanOrEqual(0);
  expect(bottom).toBeLessThanOrEqual(await getViewportHeight());
});

test('styles the text that the user scrolls to', async () => {
  await page.loadNote(`${'plain\n\n'.repeat(20_000)}**last**`);

  await page.session.runScript('scrollTo(0, document.body.scrollHeight)');

  await page.getBox('.strong');
  expect(await page.listTexts('.strong')).toEqual(['**last**']);
});

test('reopens a note at the reported scroll position', async () => {
  const textBefore = SECTION.repeat(300);
  const text = `${textBefore}*marker*\n\n${textBefore}`;
  await page.loadNote(text);
  await page.sendMessage({
    type: 'reveal',
    range: { from: textBefore.length, to: textBefore.length },
  });
  const { position } = await waitUntil(async () =>
    (await page.listMessages('position')).find((message) => message.position.scroll.position > 0),
  );
  const { top: expectedTop } = await page.getBox('.emphasis');

  await page.reload();
  await page.loadNote(text, { position });

  expect(Math.abs((await page.getBox('.emphasis')).top - expectedTop)).toBeLessThan(2);
});

test('opens a note that has become shorter than its saved position', async () => {
  const position = { selection: { from: 90, to: 99 }, scroll: { position: 90, offsetPx: 0 } };

  await page.loadNote('short', { position });

  expect(await page.listTexts('.cm-line')).toEqual(['short']);
});

test('keeps the caret above the views that cover the page', async () => {
  await page.loadNote(`${'line\n'.repeat(100)}‸`);

  await page.sendMessage({ type: 'setBottomInset', heightPx: 300 });
  await page.pressKeys(`${Key.enter.repeat(3)}*a*`);

  expect((await page.getBox('.emphasis')).bottom).toBeLessThan((await getViewportHeight()) - 300);
});
