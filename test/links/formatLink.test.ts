import { createTestVault } from '@/test/support/createTestVault';
import { createEmptyTexts } from '@/test/support/noteTexts';

const PATHS = ['a/source.md', 'a/todo.md', 'todo.md', 'b/기획 회의.md', 'b/C#.md', 'b/a (1).png'];

test.each([
  [{}, { targetPath: 'b/기획 회의.md' }, '[[기획 회의]]'],
  [{}, { targetPath: 'b/기획 회의.md', alias: '회의록' }, '[[기획 회의|회의록]]'],
  [{}, { targetPath: 'a/todo.md' }, '[[a/todo|todo]]'],
  [{}, { targetPath: 'b/a (1).png', isEmbed: true }, '![[a (1).png]]'],
  [{}, { targetPath: 'b/기획 회의.md', subpath: '예산' }, '[[기획 회의#예산]]'],
  [{}, { targetPath: 'a/source.md', subpath: '예산' }, '[[#예산]]'],
  [{}, { targetPath: 'b/C#.md', subpath: 'A b' }, '[C#](C%23.md#A%20b)'],
  [{}, { targetPath: 'b/C#.md' }, '[C#](C%23.md)'],
  [{ newLinkFormat: 'absolute' }, { targetPath: 'b/기획 회의.md' }, '[[b/기획 회의|기획 회의]]'],
  [{ newLinkFormat: 'relative' }, { targetPath: 'todo.md' }, '[[../todo|todo]]'],
  [{ newLinkFormat: 'relative' }, { targetPath: 'a/todo.md' }, '[[./todo|todo]]'],
  [{ useMarkdownLinks: true }, { targetPath: 'b/기획 회의.md' }, '[기획 회의](기획%20회의.md)'],
  [
    { useMarkdownLinks: true },
    { targetPath: 'b/a (1).png', isEmbed: true },
    '![](a%20%281%29.png)',
  ],
])('with settings %j, writes %j as %s', async (settings, link, expectedText) => {
  const { links } = await createTestVault({
    ...createEmptyTexts(PATHS),
    '.obsidian/app.json': JSON.stringify(settings),
  });

  expect(await links.formatLink({ sourcePath: 'a/source.md', ...link })).toBe(expectedText);
});
