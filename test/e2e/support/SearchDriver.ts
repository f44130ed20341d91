import type { AppDriver } from './AppDriver';

/** The steps of the Search tab. */
export class SearchDriver {
  constructor(private readonly app: AppDriver) {}

  getField() {
    return this.app.page.getByRole('searchbox', { name: this.app.t('search.fieldLabel') });
  }

  getRows() {
    const { page, t } = this.app;
    return page
      .getByRole('region', { name: t('search.results') })
      .getByRole('button')
      .filter({ has: page.getByRole('heading') });
  }

  /** The rendered titles from top to bottom. The list recycles rows, so DOM order can differ. */
  listTitles() {
    return this.getRows()
      .getByRole('heading')
      .evaluateAll((headings) =>
        headings
          .sort(
            (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
          )
          .map((heading) => heading.textContent),
      );
  }

  async enterQuery(query: string) {
    await this.app.getTab('Search').click();
    await this.getField().fill(query);
  }

  async toggleOption(option: 'titleOnly' | 'exactPhrase') {
    await this.app.page.getByRole('switch', { name: this.app.t(`search.${option}`) }).click();
  }

  async openSortSheet() {
    await this.app.page
      .getByRole('button', { name: this.app.t('search.sortButton', { sort: '' }) })
      .click();
  }

  async selectSort(sort: 'relevance' | 'modified' | 'title' | 'directory') {
    await this.openSortSheet();
    await this.app.page.getByRole('radio', { name: this.app.t(`search.sorts.${sort}`) }).click();
  }
}
