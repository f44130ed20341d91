import { EditorPage } from './EditorPage';

/** The page of the running suite. */
export let page: EditorPage;

/** Starts one page for the suite, and fails any test during which it logs an error or a warning. */
export function setUpEditorPage(): void {
  beforeAll(async () => {
    page = await EditorPage.start();
  });

  afterEach(async () => {
    expect(await page.session.runScript('return pageErrors.splice(0)')).toEqual([]);
  });

  afterAll(() => page.stop());
}
