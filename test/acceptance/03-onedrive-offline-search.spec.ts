import { expect, test } from '../e2e/support/fixtures';

test('a OneDrive vault of 200 notes finds "찬송가" inside "새찬송가" in airplane mode', async ({
  app,
  page,
  context,
}) => {
  await app.chooseSource('onedrive');
  await page.evaluate(() => {
    for (let index = 1; index <= 200; index++) {
      const text = index === 137 ? '입례송은 새찬송가 21장' : `${index}번째 회의 기록`;
      window.previewFakes.graph.drive.writeFile(
        `Documents/교회/기록 ${index}.md`,
        new TextEncoder().encode(text),
      );
    }
  });
  await app.getRow('Documents').click();
  await app.getRow('교회').click();
  await app.getButton('Use this folder').click();
  await expect(app.getText(/^200 notes/)).toBeVisible();

  await context.setOffline(true);
  await app.getTab('Search').click();
  await page.getByRole('searchbox').fill('찬송가');

  await expect(app.getText('1 result')).toBeVisible();
  await expect(app.getRow('기록 137')).toContainText('새찬송가');
});
