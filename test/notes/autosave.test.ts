import { AUTOSAVE_DELAY_MS, MAX_UNSAVED_DURATION_MS } from '@/services/notes/noteSession';

import { appendText, openTestNote } from './openTestNote';

async function openWithFakeTimers(text: string) {
  const note = await openTestNote(text);
  jest.useFakeTimers();
  return note;
}

test('saves one second after the last keystroke', async () => {
  const { session, readLocalText } = await openWithFakeTimers('a');

  appendText(session, 'b');
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);

  expect(await readLocalText()).toBe('ab');
});

test('another keystroke postpones the save', async () => {
  const { session, readLocalText } = await openWithFakeTimers('a');

  for (const character of 'bc') {
    appendText(session, character);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
  }

  expect(await readLocalText()).toBe('a');
});

test('saves during typing that never pauses', async () => {
  const { session, readLocalText } = await openWithFakeTimers('');
  const keystrokeCount = 20;

  for (let index = 0; index < keystrokeCount; index++) {
    appendText(session, 'a');
    await jest.advanceTimersByTimeAsync(MAX_UNSAVED_DURATION_MS / keystrokeCount);
  }

  expect(await readLocalText()).toBe('a'.repeat(keystrokeCount));
});

test('saves when the note is closed', async () => {
  const { vault, session, readLocalText } = await openTestNote('a');

  appendText(session, 'b');
  await vault.notes.releaseSession(session);

  expect(await readLocalText()).toBe('ab');
});

test('saves at once when the app goes to the background', async () => {
  const { lifecycle, session, readLocalText } = await openWithFakeTimers('a');

  appendText(session, 'b');
  lifecycle.setState('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(await readLocalText()).toBe('ab');
});

test('text typed during a save is still reported as unsaved', async () => {
  const { vault, session } = await openTestNote('a');
  const typeOnce = () => {
    vault.events.off('entriesChanged', typeOnce);
    appendText(session, 'c');
  };
  vault.events.on('entriesChanged', typeOnce);

  appendText(session, 'b');
  await session.flush();

  expect(session.getState().saveStatus).toBe('unsaved');
});

describe('while the database refuses writes', () => {
  async function openWithFailingWrites() {
    const note = await openWithFakeTimers('a');
    await note.setWritable(false);
    appendText(note.session, 'b');
    return note;
  }

  test('reports the failed save', async () => {
    const { session, setWritable } = await openWithFailingWrites();

    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
    await setWritable(true);

    expect(session.getState().saveStatus).toBe('failed');
  });

  test('a closed note reopens with its unsaved text', async () => {
    const { vault, session, setWritable } = await openWithFailingWrites();

    await expect(vault.notes.releaseSession(session)).rejects.toThrow();
    await setWritable(true);
    const reopenedSession = await vault.notes.openSession(session.getState().entry.id);

    expect(reopenedSession.document.toString()).toBe('ab');
  });

  test('retries until the text is saved', async () => {
    const { setWritable, readLocalText } = await openWithFailingWrites();
    await jest.advanceTimersByTimeAsync(2 * MAX_UNSAVED_DURATION_MS);

    await setWritable(true);
    await jest.advanceTimersByTimeAsync(MAX_UNSAVED_DURATION_MS);

    expect(await readLocalText()).toBe('ab');
  });
});
