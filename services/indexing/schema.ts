/** The version of the tables in `derivedSchema.ts`; 0 until they exist. */
export const INDEXING_SCHEMA = `
  CREATE TABLE index_state (version INTEGER NOT NULL);
  INSERT INTO index_state (version) VALUES (0);
`;
