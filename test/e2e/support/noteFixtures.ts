import type { FileContents } from '@/test/support/TestServer';

import { test as appTest } from './fixtures';
import { NoteDriver } from './NoteDriver';

/** `openNote` serves `files` over WebDAV, connects to them, and opens `Note.md`. */
export const test = appTest.extend<{
  note: NoteDriver;
  openNote(files: FileContents): Promise<void>;
}>({
  async note({ app }, provideFixture) {
    await provideFixture(new NoteDriver(app));
  },

  async openNote({ app, note, server }, provideFixture) {
    await provideFixture(async (files) => {
      server.writeFiles(files);
      await app.connectWebDav(server.url);
      await note.openPath('Note');
    });
  },
});

export { expect } from './fixtures';
