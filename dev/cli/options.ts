import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

export interface DevOptions {
  /** The directory to serve a copy of. Undefined selects the sample vault. */
  vaultPath: string | undefined;
  shouldReset: boolean;
  isProduction: boolean;
  serverPort: number;
  previewPort: number;
}

export function parseDevOptions(): DevOptions {
  const { values } = parseArgs({
    options: {
      vault: { type: 'string' },
      reset: { type: 'boolean', default: false },
      production: { type: 'boolean', default: false },
      'server-port': { type: 'string', default: '8765' },
      'preview-port': { type: 'string', default: '8081' },
    },
  });
  return {
    // npm runs scripts in the package root; INIT_CWD is where the command was typed.
    vaultPath: values.vault && resolve(process.env.INIT_CWD ?? '.', values.vault),
    shouldReset: values.reset,
    isProduction: values.production,
    serverPort: Number(values['server-port']),
    previewPort: Number(values['preview-port']),
  };
}
