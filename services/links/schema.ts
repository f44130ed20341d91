/** `entries.name_key` with no-break spaces folded, as `getLinkKey` folds them. */
export const ENTRY_LINK_NAME_SQL = `replace(replace(name_key, char(160), ' '), char(8239), ' ')`;

export const LINKS_SCHEMA = `
  CREATE INDEX entries_by_link_name ON entries (${ENTRY_LINK_NAME_SQL});
`;
