import { WEBDAV_TEST_LOGIN } from '@/dev/testLogins';

import { expect, test } from '../e2e/support/fixtures';

test('a wrong WebDAV password shows an inline error and leaves Save disabled', async ({
  app,
  server,
}) => {
  await app.testWebDavConnection(server.url, { ...WEBDAV_TEST_LOGIN, password: 'incorrect' });

  await expect(app.getText('Wrong username or password')).toBeVisible();
  await expect(app.getButton('Save')).toBeDisabled();
});
