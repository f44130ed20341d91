import { Key } from './support/EditorPage';
import { page, setUpEditorPage } from './support/setUpEditorPage';

setUpEditorPage();

const SECOND_LINE = '.cm-line:nth-child(2)';

function sendStamps(isSeekable = true): Promise<void> {
  const stamps = [
    { id: 'first', position: 0, label: '0:03' },
    { id: 'second', position: 'one\n'.length, label: '0:42' },
  ];
  return page.sendMessage({ type: 'setStamps', version: 0, stamps, isSeekable });
}

async function listSeekedStampIds(): Promise<string[]> {
  return (await page.listMessages('seekStamp')).map(({ stampId }) => stampId);
}

test('shows each time beside its line', async () => {
  await page.loadNote('one\ntwo');

  await sendStamps();

  const label = await page.getBox('[aria-label="Play from 0:42"]');
  expect(Math.abs(label.top - (await page.getBox(SECOND_LINE)).top)).toBeLessThan(2);
});

test('a tap on a stamped line seeks without raising the keyboard', async () => {
  await page.loadNote('one\ntwo');
  await sendStamps();

  await page.click(SECOND_LINE);

  expect(await listSeekedStampIds()).toEqual(['second']);
  expect(await page.isFocused()).toBe(false);
});

test('a tap on a stamped row of a table seeks', async () => {
  const header = '| a |\n| - |\n';
  await page.loadNote(`${header}| b |`);
  const stamps = [{ id: 'row', position: header.length, label: '0:42' }];
  await page.sendMessage({ type: 'setStamps', version: 0, stamps, isSeekable: true });

  await page.click('td');

  expect(await listSeekedStampIds()).toEqual(['row']);
});

test('a second tap on the same line edits it', async () => {
  await page.loadNote('one\ntwo');
  await sendStamps();
  await page.click(SECOND_LINE);

  await page.click(SECOND_LINE);

  expect(await page.isFocused()).toBe(true);
});

test.each([
  ['editing', 'one‸\ntwo', true],
  ['recording', 'one\ntwo', false],
])('a tap on a line does not seek while %s', async (_activity, markedText, isSeekable) => {
  await page.loadNote(markedText);
  await sendStamps(isSeekable);

  await page.click(SECOND_LINE);

  expect(await listSeekedStampIds()).toEqual([]);
});

test('a tap on the time seeks and keeps the keyboard while editing', async () => {
  await page.loadNote('one‸\ntwo');
  await sendStamps();

  await page.click('[aria-label="Play from 0:42"]');

  expect(await listSeekedStampIds()).toEqual(['second']);
  expect(await page.isFocused()).toBe(true);
});

test('highlights the line being played', async () => {
  await page.loadNote('one\ntwo');
  await sendStamps();

  await page.sendMessage({ type: 'setPlayingStamp', stampId: 'second' });

  expect(await page.listTexts('[aria-current=true]')).toEqual(['two', '0:42']);
});

test('keeps stamps on their lines when a line is inserted', async () => {
  await page.loadNote('one‸\ntwo');
  await sendStamps();

  await page.pressKeys(`${Key.enter}new`);

  expect(await page.listTexts('[data-stamped-line]')).toEqual(['one', 'two']);
});

test('positions stamps that the host sent before it saw the latest edits', async () => {
  await page.loadNote('one‸\ntwo');
  await page.pressKeys(`${Key.enter}new`);

  await sendStamps();

  expect(await page.listTexts('[data-stamped-line]')).toEqual(['one', 'two']);
});
