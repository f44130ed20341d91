import { expect, test } from '../e2e/support/fixtures';
import { SearchDriver } from '../e2e/support/SearchDriver';

test('"예배 찬송가" lists only the notes with both terms, and the count matches the rows', async ({
  app,
  server,
}) => {
  server.writeFiles({
    'Both.md': '예배는 새찬송가 21장으로 시작한다.',
    'Reversed.md': '찬송가 연습은 저녁예배 뒤에 한다.',
    'First term.md': '예배 시간 안내',
    'Second term.md': '찬송가 목록',
  });
  await app.connectWebDav(server.url);
  const search = new SearchDriver(app);

  await search.enterQuery('예배 찬송가');

  await expect(app.getText('2 results')).toBeVisible();
  await expect.poll(async () => (await search.listTitles()).sort()).toEqual(['Both', 'Reversed']);
});
