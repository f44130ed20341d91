import { page, setUpEditorPage } from './support/setUpEditorPage';

setUpEditorPage();

const HOST_CHANGES = [{ from: 0, to: 0, insert: '# ' }];

test('tells the host that a restarted page has no note', async () => {
  await page.reload();

  await page.sendMessage({ type: 'ping' });

  expect(await page.waitForMessage('pong')).toMatchObject({ documentId: '' });
});

test('numbers each edit from the loaded version', async () => {
  await page.loadNote('‸', { version: 7 });

  await page.pressKeys('ab');

  expect(await page.listMessages('change')).toMatchObject([
    { documentId: 'note', version: 8, changes: [{ from: 0, to: 0, insert: 'a' }], length: 1 },
    { documentId: 'note', version: 9, changes: [{ from: 1, to: 1, insert: 'b' }], length: 2 },
  ]);
});

test('keeps NFD, tabs, no-break spaces and trailing spaces on an edited line', async () => {
  const markedText = `\t${'회의'.normalize('NFD')}\u00a0a ‸ b\u00a0 \u200b  `;
  await page.loadNote(markedText);

  await page.pressKeys('x ');

  expect(await page.readReplica()).toBe(markedText.replace('‸', 'x '));
});

test('sends the whole text on request', async () => {
  await page.loadNote('a‸');
  await page.pressKeys('b');

  await page.sendMessage({ type: 'requestText' });

  expect(await page.waitForMessage('text')).toMatchObject({ version: 1, text: 'ab' });
});

describe('an edit by the host', () => {
  test.each([[HOST_CHANGES], [[]]])('is confirmed when it is %j', async (changes) => {
    await page.loadNote('a');

    await page.sendMessage({ type: 'applyEdit', editId: 5, baseVersion: 0, changes });

    expect(await page.listMessages('change')).toMatchObject([{ editId: 5, version: 1, changes }]);
  });

  test('leaves the caret in its text', async () => {
    await page.loadNote('a‸c');

    await page.sendMessage({ type: 'applyEdit', editId: 5, baseVersion: 0, changes: HOST_CHANGES });
    await page.pressKeys('b');

    expect(await page.readReplica()).toBe('# abc');
  });

  test('is rejected when it crosses a keystroke', async () => {
    await page.loadNote('a‸');
    await page.pressKeys('b');

    await page.sendMessage({ type: 'applyEdit', editId: 5, baseVersion: 0, changes: HOST_CHANGES });

    expect(await page.listMessages('editRejected')).toMatchObject([{ editId: 5 }]);
    expect(await page.readReplica()).toBe('ab');
  });

  test('is not reverted by undo', async () => {
    await page.loadNote('a‸');
    await page.pressKeys('b');
    await page.sendMessage({ type: 'applyEdit', editId: 5, baseVersion: 1, changes: HOST_CHANGES });

    await page.sendMessage({ type: 'runCommand', command: 'undo' });

    expect(await page.readReplica()).toBe('# a');
  });
});

test('reports the state of the toolbar after a command', async () => {
  await page.loadNote('- «a»');

  await page.sendMessage({ type: 'runCommand', command: 'bold' });

  expect((await page.waitForMessage('status')).status).toEqual({
    isFocused: true,
    activeFormats: ['list', 'bold'],
    canUndo: true,
    canRedo: false,
  });
});

test('reports that the keyboard was dismissed', async () => {
  await page.loadNote('a‸');

  await page.sendMessage({ type: 'blur' });

  expect((await page.waitForMessage('status')).status.isFocused).toBe(false);
});

test('ignores commands in a read-only note', async () => {
  await page.loadNote('«a»', { isReadOnly: true });

  await page.sendMessage({ type: 'runCommand', command: 'bold' });

  expect(await page.readReplica()).toBe('a');
});

test('starts typing below the front matter', async () => {
  await page.loadNote('---\na: b\n---\n');

  await page.sendMessage({ type: 'focus' });
  await page.pressKeys('x');

  expect(await page.readReplica()).toBe('---\na: b\n---\nx');
});
