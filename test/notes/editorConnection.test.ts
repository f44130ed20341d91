import * as fc from 'fast-check';

import { PING_TIMEOUT_MS } from '@/services/notes/editorConnection';
import { PROPERTY_SEED } from '@/test/support/propertySeed';

import { FakeEditorPage } from './FakeEditorPage';
import { connectPage, openTestNote } from './openTestNote';

async function openInPage(text: string) {
  const note = await openTestNote(text);
  return { ...note, ...connectPage(note.session) };
}

test('typing reaches the session', async () => {
  const { session, page } = await openInPage('안녕');

  page.appendText('하세요');
  page.deliverAll();

  expect(session.document.toString()).toBe('안녕하세요');
});

test('typed text is never sent back to the page', async () => {
  const { session, page } = await openInPage('');

  page.appendText('ㄱ');
  page.deliverToHost();
  await session.flush();
  await session.followStoredFile();

  expect(page.inbox).toEqual([]);
});

test('keeps a keystroke that crosses an edit by the app', async () => {
  const { session, page } = await openInPage('회');

  session.applyEdit({ from: 1, insert: '\n![[a.m4a]]' });
  page.appendText('의');
  page.deliverAll();

  expect(page.document.toString()).toBe('회의\n![[a.m4a]]');
  expect(session.document.toString()).toBe('회의\n![[a.m4a]]');
});

test('recovers a change whose message was lost', async () => {
  const { session, page } = await openInPage('a');

  page.appendText('b');
  page.outbox.pop();
  page.appendText('c');
  page.deliverAll();

  expect(session.document.toString()).toBe('abc');
});

test('a ping recovers a lost last change', async () => {
  const { session, editor, page } = await openInPage('a');
  page.appendText('b');
  page.outbox.pop();

  editor.checkPage();
  page.deliverAll();

  expect(session.document.toString()).toBe('ab');
});

test('a restarted page shows the unsaved text at the same position', async () => {
  const { editor, page } = await openInPage('a');
  const position = { selection: { from: 2, to: 2 }, scroll: { position: 0, offsetPx: 12 } };
  page.appendText('b');
  page.outbox.push({ type: 'position', documentId: '1', position });
  page.deliverAll();

  editor.restartPage();
  const newPage = new FakeEditorPage(editor);
  newPage.deliverAll();

  expect(newPage.lastLoad).toMatchObject({ text: 'ab', position });
});

test('replaces a page that does not answer a ping', async () => {
  const { editor } = await openInPage('a');
  jest.useFakeTimers();

  editor.checkPage();
  jest.advanceTimersByTime(PING_TIMEOUT_MS);

  expect(editor.store.getState().pageKey).toBe(1);
});

test('keeps a page that answers a ping', async () => {
  const { editor, page } = await openInPage('a');
  jest.useFakeTimers();

  editor.checkPage();
  page.deliverAll();
  jest.advanceTimersByTime(PING_TIMEOUT_MS);

  expect(editor.store.getState().pageKey).toBe(0);
});

test('defers stamp positions until the page has the text that they refer to', async () => {
  const { session, editor, page } = await openInPage('a');
  session.applyEdit({ from: 0, insert: 'first\n' });

  editor.postWhenSynchronized((version) => ({
    type: 'setStamps',
    version,
    stamps: [],
    isSeekable: true,
  }));
  page.deliverToPage();
  page.deliverToHost();

  expect(page.inbox).toMatchObject([{ type: 'setStamps', version: 1 }]);
});

test('two pages on one note converge and keep every character in any delivery order', async () => {
  const { session } = await openTestNote('');
  const step = fc.record({
    action: fc.constantFrom('type', 'delete', 'hostEdit', 'toHost', 'toPage'),
    isFirstPage: fc.boolean(),
    offset: fc.nat(),
  });

  fc.assert(
    fc.property(fc.array(step, { maxLength: 60, size: 'max' }), (steps) => {
      session.applyEdit({ from: 0, to: session.document.length, insert: '........' });
      const [first, second] = [connectPage(session), connectPage(session)];
      const typedCharacters: string[] = [];

      for (const [index, { action, isFirstPage, offset }] of steps.entries()) {
        const { page } = isFirstPage ? first : second;
        const insert = String.fromCharCode('가'.charCodeAt(0) + index);
        const from = offset % (page.document.length + 1);
        const periodIndex = page.document.toString().indexOf('.', from);
        if (action === 'type' || action === 'hostEdit') typedCharacters.push(insert);
        if (action === 'type') page.applyChanges([{ from, to: from, insert }]);
        if (action === 'hostEdit')
          session.applyEdit({ from: offset % (session.document.length + 1), insert });
        if (action === 'delete' && periodIndex >= 0) {
          page.applyChanges([{ from: periodIndex, to: periodIndex + 1, insert: '' }]);
        }
        if (action === 'toHost') page.deliverToHost();
        if (action === 'toPage') page.deliverToPage();
      }
      for (const { page } of [first, second, first]) page.deliverAll();
      for (const { editor } of [first, second]) editor.restartPage();

      const text = session.document.toString();
      expect([first.page.document.toString(), second.page.document.toString()]).toEqual([
        text,
        text,
      ]);
      expect([...text.replaceAll('.', '')].sort()).toEqual(typedCharacters);
    }),
    { seed: PROPERTY_SEED, numRuns: 1000 },
  );
});
