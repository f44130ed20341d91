/** One row, whose `json` holds the settings chosen on this device. */
export const VAULT_CONFIG_SCHEMA = `
  CREATE TABLE vault_settings (json TEXT NOT NULL);
  INSERT INTO vault_settings (json) VALUES ('{}');
`;
