import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { WEBDAV_TEST_LOGIN } from '@/dev/testLogins';
import { findFreePort, LOOPBACK_ADDRESS } from '@/test/support/findFreePort';

export const SERVER_NAMES = ['apache', 'nginx', 'lighttpd', 'rclone'] as const;

export type ServerName = (typeof SERVER_NAMES)[number];

const POLL_INTERVAL_MS = 25;
const STARTUP_TIMEOUT_MS = 30_000;

export interface RealServer {
  /** Ends with a slash. */
  url: string;
  port: number;
  /** The served directory, empty at first. `stop` deletes it. */
  directoryPath: string;
  stop(): Promise<void>;
}

interface ServerSettings {
  port: number;
  directoryPath: string;
  statePath: string;
  isCompressed: boolean;
}

/** Starts one of Debian's WebDAV servers on the loopback interface, for `WEBDAV_TEST_LOGIN`. */
export async function startRealServer(
  name: ServerName,
  { isCompressed = false } = {},
): Promise<RealServer> {
  const statePath = await fs.mkdtemp(join(tmpdir(), `galpi-${name}-`));
  const directoryPath = join(statePath, 'root');
  const port = await findFreePort();
  await fs.mkdir(directoryPath);
  const [program, ...programArguments] = await prepareCommand(name, {
    port,
    directoryPath,
    statePath,
    isCompressed,
  });
  // Started by root, Apache and nginx run their workers as www-data.
  if (process.getuid?.() === 0) execFileSync('chown', ['-R', 'www-data:', statePath]);

  // Apache signals its whole process group on shutdown, so it needs a group of its own.
  const child = spawn(program, programArguments, { detached: true, stdio: 'ignore' });
  await once(child, 'spawn');
  const exitEvent = once(child, 'exit');
  await waitUntilListening(child, port, statePath);

  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}/`,
    port,
    directoryPath,
    async stop() {
      child.kill();
      await exitEvent;
      await fs.rm(statePath, { recursive: true });
    },
  };
}

async function prepareCommand(
  name: ServerName,
  settings: ServerSettings,
): Promise<[string, ...string[]]> {
  const { username, password } = WEBDAV_TEST_LOGIN;
  switch (name) {
    case 'apache':
      return ['/usr/sbin/apache2', '-f', await writeConfiguration(name, settings), '-DFOREGROUND'];
    case 'nginx':
      return ['/usr/sbin/nginx', '-c', await writeConfiguration(name, settings)];
    case 'lighttpd':
      return ['/usr/sbin/lighttpd', '-D', '-f', await writeConfiguration(name, settings)];
    case 'rclone':
      return [
        'rclone',
        'serve',
        'webdav',
        settings.directoryPath,
        `--addr=${LOOPBACK_ADDRESS}:${settings.port}`,
        `--user=${username}`,
        `--pass=${password}`,
        `--config=${join(settings.statePath, 'rclone.conf')}`,
        `--log-file=${join(settings.statePath, 'error.log')}`,
      ];
  }
}

async function writeConfiguration(name: ServerName, settings: ServerSettings): Promise<string> {
  const { username, password } = WEBDAV_TEST_LOGIN;
  const passwordHash = createHash('sha1').update(password).digest('base64');
  await fs.writeFile(join(settings.statePath, 'htpasswd'), `${username}:{SHA}${passwordHash}\n`);

  const template = await fs.readFile(join(__dirname, 'servers', `${name}.conf`), 'utf8');
  const configuration = template
    .replaceAll('@ROOT_DIRECTORY@', settings.directoryPath)
    .replaceAll('@STATE_DIRECTORY@', settings.statePath)
    .replaceAll('@PORT@', String(settings.port))
    .replaceAll('#GZIP ', settings.isCompressed ? '' : '# ');
  const configurationPath = join(settings.statePath, 'server.conf');
  await fs.writeFile(configurationPath, configuration);
  return configurationPath;
}

async function waitUntilListening(child: ChildProcess, port: number, statePath: string) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    const socket = connect(port, LOOPBACK_ADDRESS);
    try {
      await once(socket, 'connect');
      return;
    } catch {
      await setTimeout(POLL_INTERVAL_MS);
    } finally {
      socket.destroy();
    }
  }
  child.kill();
  throw new Error(`${child.spawnfile} did not listen on port ${port}; see ${statePath}/error.log`);
}
