import { VISIBLE_NOTE_CONDITION } from '@/services/files/pathConditions';

export const BROWSING_SCHEMA = `
  CREATE INDEX visible_notes_by_path ON entries (path) WHERE ${VISIBLE_NOTE_CONDITION};
  CREATE INDEX visible_notes_by_date ON entries (modified_at) WHERE ${VISIBLE_NOTE_CONDITION};
`;
