export const SEARCH_SCHEMA = `
  CREATE TABLE recent_searches (
    id INTEGER PRIMARY KEY,
    text_key TEXT NOT NULL UNIQUE,
    text TEXT NOT NULL
  );
`;
