import { applyInputText } from '@/services/notes/plainTextInput';

import { appendText, connectPage, NOTE_PATH, openTestNote } from './openTestNote';

async function openWithConflict() {
  const note = await openTestNote('A');
  appendText(note.session, '\nmine');
  await note.changeRemotely('A\ntheirs');
  return note;
}

test('an unedited note shows a remote change', async () => {
  const { session, changeRemotely } = await openTestNote('v1');
  const { page } = connectPage(session);

  await changeRemotely('v2');
  page.deliverAll();

  expect(page.document.toString()).toBe('v2');
});

test('viewing a note while it changes remotely writes nothing', async () => {
  const { vault, source, session, changeRemotely } = await openTestNote('v1\r\n');
  await changeRemotely('v2\r\n');
  const { writeCount } = source.storage;

  await vault.notes.releaseSession(session);
  await vault.sync.syncNow();

  expect(source.storage.writeCount).toBe(writeCount);
});

test('typing and undoing it writes nothing', async () => {
  const { session } = await openTestNote('a');
  const { revision } = session.getState().entry;

  appendText(session, 'b');
  session.applyEdit({ from: 1, to: 2 });
  await session.flush();

  expect(session.getState().entry).toMatchObject({ revision, isUploadPending: false });
});

test('unsaved typing and a remote change both reach the source', async () => {
  const { vault, source } = await openWithConflict();

  await vault.sync.syncNow();

  expect(Object.values(source.getTexts()).sort()).toEqual(['A\nmine', 'A\ntheirs']);
});

test('typing continues in the conflict copy', async () => {
  const { vault, source, session } = await openWithConflict();

  appendText(session, '!');
  await session.flush();
  await vault.sync.syncNow();

  expect(source.getTexts()).toEqual({
    [NOTE_PATH]: 'A\ntheirs',
    [session.getState().entry.path]: 'A\nmine!',
  });
});

test('a session on the remote side of a conflict moves to the resolved note', async () => {
  const { vault, session, openSession } = await openWithConflict();
  const copyId = session.getState().entry.id;
  const remoteSession = await openSession(NOTE_PATH);

  await vault.conflicts.resolveConflict(copyId, 'mine');
  await vault.notes.redirectSession(remoteSession.getState().entry.id, copyId);

  expect(remoteSession.document.toString()).toBe('A\nmine');
  expect(remoteSession.getState()).toMatchObject({ isDeleted: false, entry: { id: copyId } });
});

test('an edit after a rename is saved under the new name', async () => {
  const { vault, source, session } = await openTestNote('a');

  appendText(session, 'b');
  await vault.files.moveEntry(session.getState().entry.id, 'Renamed.md');
  await session.flush();
  await vault.sync.syncNow();

  expect(source.getTexts()).toEqual({ 'Renamed.md': 'ab' });
});

test('a keystroke in source mode keeps a remote change that the input does not show yet', async () => {
  const { session, changeRemotely } = await openTestNote('first\nsecond');
  await changeRemotely('FIRST\nsecond');

  applyInputText(session, 'first\nsecond', 'first\nsecond!');

  expect(session.document.toString()).toBe('FIRST\nsecond!');
});

describe('after a remote deletion', () => {
  async function openDeletedNote() {
    const note = await openTestNote('a');
    note.source.setText('Other.md', '');
    await note.source.deleteEntry(NOTE_PATH);
    await note.vault.sync.syncNow();
    await note.session.flush();
    return note;
  }

  test('the open note is marked as deleted', async () => {
    const { session } = await openDeletedNote();

    expect(session.getState().isDeleted).toBe(true);
  });

  test('closing the note does not create it again', async () => {
    const { vault, session } = await openDeletedNote();

    await vault.notes.releaseSession(session);

    expect(await vault.files.findEntry(NOTE_PATH)).toBeNull();
  });

  test('typing creates the note again', async () => {
    const { session, readLocalText } = await openDeletedNote();

    appendText(session, 'b');
    await session.flush();

    expect(await readLocalText()).toBe('ab');
  });

  test('the note can be kept without an edit', async () => {
    const { session, readLocalText } = await openDeletedNote();

    await session.recreate();

    expect(await readLocalText()).toBe('a');
  });
});
