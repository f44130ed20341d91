import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { findFreePort, LOOPBACK_ADDRESS } from '@/test/support/findFreePort';
import { waitUntil } from '@/test/support/waitUntil';

const WINDOW_SIZE = { width: 450, height: 844 };
const SCRIPT_TIMEOUT_MS = 240_000;

export interface WebKitSession {
  /** Posts a W3C WebDriver command; `path` is relative to the session. */
  sendCommand<Result>(path: string, body?: object): Promise<Result>;
  /** Runs `script` as the body of an async function whose arguments are `values`. */
  runScript<Result>(script: string, ...values: unknown[]): Promise<Result>;
  stop(): Promise<void>;
}

async function requestDriver<Result>(url: string, method: string, body?: object): Promise<Result> {
  const response = await fetch(url, { method, body: body && JSON.stringify(body) });
  const { value } = (await response.json()) as { value: Result };
  if (response.ok) return value;
  throw new Error(`${method} ${url} returned status ${response.status}: ${JSON.stringify(value)}`);
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill()) await once(child, 'exit');
}

async function createSession(driverUrl: string): Promise<string> {
  await waitUntil(() => fetch(`${driverUrl}/status`).catch(() => null));
  const capabilities = { alwaysMatch: { timeouts: { script: SCRIPT_TIMEOUT_MS } } };
  const url = `${driverUrl}/session`;
  const { sessionId } = await requestDriver<{ sessionId: string }>(url, 'POST', { capabilities });
  await requestDriver(`${url}/${sessionId}/window/rect`, 'POST', WINDOW_SIZE);
  return `${url}/${sessionId}`;
}

/** Starts WebKitGTK on its own X display. Needs Debian's `webkit2gtk-driver` and `xvfb`. */
export async function startWebKit(): Promise<WebKitSession> {
  // Without a window manager, only the window under the pointer has the focus. The pointer starts
  // in the middle of the screen, so the screen is no larger than the window.
  const screen = `${WINDOW_SIZE.width}x${WINDOW_SIZE.height}x24`;
  const displayServer = spawn('Xvfb', ['-displayfd', '1', '-screen', '0', screen], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  await once(displayServer, 'spawn');
  const [displayNumber] = await once(displayServer.stdout, 'data');

  const port = await findFreePort();
  const env = { ...process.env, DISPLAY: `:${String(displayNumber).trim()}` };
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], { env, stdio: 'ignore' });
  const stopProcesses = () => stopProcess(driver).then(() => stopProcess(displayServer));

  try {
    await once(driver, 'spawn');
    const sessionUrl = await createSession(`http://${LOOPBACK_ADDRESS}:${port}`);
    const sendCommand = <Result>(path: string, body?: object) =>
      requestDriver<Result>(`${sessionUrl}/${path}`, body ? 'POST' : 'GET', body);
    return {
      sendCommand,
      runScript: (script, ...args) =>
        sendCommand('execute/sync', { script: `return (async () => { ${script} })();`, args }),
      stop: () => requestDriver<void>(sessionUrl, 'DELETE').finally(stopProcesses),
    };
  } catch (error) {
    await stopProcesses();
    throw error;
  }
}
