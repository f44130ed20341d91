import { FilesDriver } from '../e2e/support/FilesDriver';
import { expect, test } from '../e2e/support/fixtures';
import { SearchDriver } from '../e2e/support/SearchDriver';

test('a deleted note is restored from Trash to its original path, and is searchable', async ({
  app,
  server,
}) => {
  server.writeFiles({ '교회/예배 순서.md': '입례송은 새찬송가 21장' });
  await app.connectWebDav(server.url);
  const files = new FilesDriver(app);
  const search = new SearchDriver(app);

  await app.getRow('교회').click();
  await files.chooseSwipeAction('예배 순서', 'Delete');
  await expect.poll(() => server.listFilePaths()).toContain('.trash/예배 순서.md');
  await app.getButton('Back').click();
  await files.openTrash();
  await expect(app.getRow('예배 순서')).toContainText('교회 / 예배 순서.md');
  await app.getRow('예배 순서').click();
  await files.getSheetButton('Restore').click();

  await expect.poll(() => server.listFilePaths()).toEqual(['교회/예배 순서.md']);
  await search.enterQuery('찬송가');
  await expect.poll(() => search.listTitles()).toEqual(['예배 순서']);
});
