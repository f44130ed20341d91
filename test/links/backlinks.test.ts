import type { VaultServices } from '@/services/vaults/createVaultServices';
import { createTestVault } from '@/test/support/createTestVault';
import { getEntryId, movePath, saveText } from '@/test/support/vaultEntries';

async function listBacklinks(vault: VaultServices, path: string) {
  return vault.links.listBacklinks(await getEntryId(vault, path));
}

test.each([
  ['a title', 'Approved in [[plan]].', 'Approved in [plan](#)\\.'],
  ['an alias', '- [ ] **준비** [[회의록]]을 읽기', '준비 [회의록](#)을 읽기'],
  ['a heading', '앞 줄\r\n[[Plan#Budget]]\r\n뒷 줄', '[Plan › Budget](#)'],
  ['display text', '| [[Other]] | [[Plan\\|the plan]] |', 'Other [the plan](#)'],
  ['a Markdown link', '\uFEFF😀 [계획](../Plan.md) `a*b`', '😀 [계획](#) a\\*b'],
  ['an embed', '![[Plan]]', '[Plan](#)'],
  ['front matter', '---\nup: "[[Plan]]"\n---', 'up\\: [Plan](#)'],
  ['a numbered heading', '## 1. [[Plan]]', '1\\. [Plan](#)'],
])('shows a link written with %s', async (_, text, expectedSnippet) => {
  const vault = await createTestVault({ 'Plan.md': '---\naliases: 회의록\n---', 'a/1.md': text });

  expect(await listBacklinks(vault, 'Plan.md')).toMatchObject([
    { path: 'a/1.md', title: '1', snippet: expectedSnippet },
  ]);
});

test('shortens a long line around the link', async () => {
  const text = `${'앞말 '.repeat(999)}[[Plan]]${' 뒷말'.repeat(999)}`;
  const vault = await createTestVault({ 'Plan.md': '', '1.md': text });

  const [backlink] = await listBacklinks(vault, 'Plan.md');

  expect(backlink?.snippet).toMatch(/^…(앞말 ){7}\[Plan\]\(#\)( 뒷말){16}…$/);
});

test('counts each other note once', async () => {
  const vault = await createTestVault({
    'Plan.md': '[[Plan]]',
    '1.md': '[[Plan]] [[plan.md]]',
    '2.md': '[[Plan]]',
    '3.md': '`[[Plan]]` [[Plans]]',
  });

  expect(await vault.links.countBacklinks(await getEntryId(vault, 'Plan.md'))).toBe(2);
});

test('omits a link that resolves to another note with the same title', async () => {
  const vault = await createTestVault({ 'a/todo.md': '', 'b/todo.md': '', 'b/x.md': '[[todo]]' });

  expect(await listBacklinks(vault, 'a/todo.md')).toEqual([]);
});

test('a renamed note gains the links to its new title', async () => {
  const vault = await createTestVault({ 'Old.md': '', '1.md': '[[Old]]', '2.md': '[[New]]' });

  await movePath(vault, 'Old.md', 'New.md');

  expect(await listBacklinks(vault, 'New.md')).toMatchObject([{ path: '2.md' }]);
});

test('omits a link in a trashed note', async () => {
  const vault = await createTestVault({ 'Plan.md': '', '1.md': '[[Plan]]' });

  await movePath(vault, '1.md', '.trash/1.md');

  expect(await listBacklinks(vault, 'Plan.md')).toEqual([]);
});

test('keeps the snippet intact while an edit waits for the index', async () => {
  const vault = await createTestVault({ 'Plan.md': '', '1.md': 'See [[Plan]]' });
  await vault.index.stop();

  await saveText(vault, '1.md', 'A new first line\nSee [[Plan]]');

  expect(await listBacklinks(vault, 'Plan.md')).toMatchObject([{ snippet: 'See [Plan](#)' }]);
});
