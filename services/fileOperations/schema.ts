/** The queue of `FileTaskQueue`. `json` is a `FileTask`. */
export const FILE_TASKS_SCHEMA = `
  CREATE TABLE file_tasks (
    id INTEGER PRIMARY KEY,
    json TEXT NOT NULL,
    is_confirmed INTEGER NOT NULL
  );
`;
