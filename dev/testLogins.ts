/** The only account of the dev WebDAV server, and of the real servers that tests start. */
export const WEBDAV_TEST_LOGIN = { username: 'galpi', password: 'galpi-dev' };

/** The only app registration that the fake Microsoft identity platform accepts. */
export const MICROSOFT_TEST_CLIENT_ID = '00000000-0000-4000-8000-000000000001';
