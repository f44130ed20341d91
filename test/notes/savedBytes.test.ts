import * as fc from 'fast-check';

import { encodeText } from '@/services/files/bytes';
import { PROPERTY_SEED } from '@/test/support/propertySeed';

import { connectPage, NOTE_PATH, openTestNote } from './openTestNote';

const BOM = '\uFEFF';
const TEXT_UNITS = ['a', ' ', '\t', '\u00A0', '\0', '한', '\u1112', '\u1161', '\u2028', '#', '😀'];

test('toggling a checkbox changes exactly one byte at the source', async () => {
  const fileText = `${BOM}---\r\n# comment\r\naliases: [회의록]\r\n---\r\n- [ ] 할 일  \r\nend`;
  const { vault, source, session } = await openTestNote(fileText);
  const from = session.document.toString().indexOf('[ ]') + 1;

  session.applyEdit({ from, to: from + 1, insert: 'x' });
  await session.flush();
  await vault.sync.syncNow();

  expect(await source.readFile(NOTE_PATH)).toEqual(encodeText(fileText.replace('[ ]', '[x]')));
});

/** The reference model is an array of units. A line ending is one unit and one editor position. */
function getEditorPosition(units: readonly string[], unitIndex: number): number {
  return units.slice(0, unitIndex).join('').replaceAll('\r\n', '\n').length;
}

test('random edits save exactly the expected bytes', async () => {
  const { vault } = await openTestNote('');
  const fileUnits = fc.array(fc.constantFrom(...TEXT_UNITS, '\n', '\r\n', '\r\n'), {
    maxLength: 40,
    size: 'max',
  });
  const edit = fc.record({
    offset: fc.nat(),
    deleteCount: fc.nat(4),
    // Starts with a unit that the file lacks, so that no edit retypes what it deletes.
    insertedUnits: fc
      .option(fc.array(fc.constantFrom(...TEXT_UNITS, '\n'), { maxLength: 4 }))
      .map((units) => (units ? ['가', ...units] : [])),
    isFollowedBySave: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('', BOM),
      fileUnits,
      fc.array(edit),
      async (prefix, initialUnits, edits) => {
        const units: string[] = [...initialUnits];
        const lineEnding = units.find((unit) => unit.endsWith('\n')) ?? '\n';
        const { id } = await vault.files.createFile(
          'random.md',
          encodeText(prefix + units.join('')),
        );
        const session = await vault.notes.openSession(id);
        const { page } = connectPage(session);

        for (const { offset, deleteCount, insertedUnits, isFollowedBySave } of edits) {
          const unitIndex = offset % (units.length + 1);
          const from = getEditorPosition(units, unitIndex);
          const to = getEditorPosition(units, unitIndex + deleteCount);
          page.applyChanges([{ from, to, insert: insertedUnits.join('') }]);
          page.deliverAll();
          units.splice(
            unitIndex,
            deleteCount,
            ...insertedUnits.map((unit) => unit.replace('\n', lineEnding)),
          );
          if (isFollowedBySave) await session.flush();
        }
        await vault.notes.releaseSession(session);
        const savedFile = await vault.files.readFile(id);
        await vault.files.deleteEntry(id);

        expect(savedFile?.bytes).toEqual(encodeText(prefix + units.join('')));
      },
    ),
    { seed: PROPERTY_SEED, numRuns: 300 },
  );
});
