import { MAX_INDEXED_NOTE_BYTES, MAX_NOTE_BYTES } from '@/services/files/fileStore';
import { getReadFailure } from '@/services/notes/readFailure';

import { appendText, NOTE_PATH, openTestNote } from './openTestNote';

test('opening a note twice at once gives one session', async () => {
  const { vault } = await openTestNote('');
  const { id } = await vault.files.createFile('Other.md', new Uint8Array());

  const [first, second] = await Promise.all([
    vault.notes.openSession(id),
    vault.notes.openSession(id),
  ]);

  expect(first).toBe(second);
});

test('a session stays open until its last holder releases it', async () => {
  const { vault, session, openSession, changeRemotely } = await openTestNote('v1');

  await vault.notes.releaseSession(await openSession(NOTE_PATH));
  await changeRemotely('v2');

  expect(session.document.toString()).toBe('v2');
});

test('a note that is too large to index is fetched on open and can be saved', async () => {
  const fileText = 'a'.repeat(MAX_INDEXED_NOTE_BYTES + 1);
  const { vault, source, session } = await openTestNote(fileText);

  appendText(session, '!');
  await vault.notes.releaseSession(session);
  await vault.sync.syncNow();

  expect(source.getTexts()[NOTE_PATH]).toHaveLength(fileText.length + 1);
});

test('an open note that is too large to index follows a remote change', async () => {
  const fileText = 'a'.repeat(MAX_INDEXED_NOTE_BYTES + 1);
  const { session, changeRemotely } = await openTestNote(fileText);
  const nextChange = new Promise((resolve) => session.addChangeListener(resolve));

  await changeRemotely(`${fileText}!`);
  await nextChange;

  expect(session.document.sliceString(fileText.length)).toBe('!');
});

test.each([
  ['notUtf8', Uint8Array.of(0xc8, 0xb8, 0xc0, 0xc7)],
  ['tooLarge', new Uint8Array(MAX_NOTE_BYTES + 1)],
])('refuses a note with the failure %s', async (expectedFailure, bytes) => {
  const { vault, source, openSession } = await openTestNote('');
  await source.writeFile('Other.md', bytes, null);
  await vault.sync.syncNow();

  expect(await openSession('Other.md').catch(getReadFailure)).toBe(expectedFailure);
});

test('reports an entry that does not exist as missing', async () => {
  const { vault } = await openTestNote('');

  expect(await vault.notes.openSession(404).catch(getReadFailure)).toBe('missing');
});
