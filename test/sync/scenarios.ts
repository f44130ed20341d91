import dayjs from 'dayjs';

import { SourceError, type SourceErrorCode } from '@/services/sources/sourceError';
import type { SourceListing } from '@/services/sources/vaultSource';
import { InMemoryStorage } from '@/test/fakes/InMemoryVaultSource';

import type { SourceCall } from './interceptSource';
import { TestDevice } from './TestDevice';

type Method = SourceCall['method'];

/** A device that has synced a source holding `texts`, with an empty call log. */
export async function createSyncedDevice(
  texts: Record<string, string> = {},
  options?: InMemoryStorage['options'],
): Promise<TestDevice> {
  const device = await createUnsyncedDevice(texts, options);
  await device.sync.syncNow();
  device.calls = [];
  return device;
}

export async function createUnsyncedDevice(
  texts: Record<string, string>,
  options?: InMemoryStorage['options'],
): Promise<TestDevice> {
  const device = await TestDevice.launch(new InMemoryStorage(options));
  for (const [path, text] of Object.entries(texts)) device.remote.setText(path, text);
  return device;
}

export function getConflictName(stem: string, suffix = ''): string {
  return `${stem} (conflict ${dayjs().format('YYYY-MM-DD')})${suffix}.md`;
}

/** Rejects calls of `method`, for `path` or for any path, without performing them. */
export function rejectCalls(
  device: TestDevice,
  method: Method,
  code: SourceErrorCode,
  path?: string,
) {
  device.interceptor = async (call, send) => {
    if (call.method !== method || (path ?? call.path) !== call.path) return send();
    throw new SourceError(code, `${method} ${call.path} failed`);
  };
}

/** Runs `task` once, after the source has performed a call of `method` and before it responds. */
export function runBeforeResponse(device: TestDevice, method: Method, task: () => unknown) {
  let hasRun = false;
  device.interceptor = async (call, send) => {
    const result = await send();
    if (call.method === method && !hasRun) {
      hasRun = true;
      await task();
    }
    return result;
  };
}

/** Syncs until the source has performed a call of `method`, then kills and relaunches the app. */
export async function crashAfterCall(device: TestDevice, method: Method): Promise<TestDevice> {
  const relaunches: TestDevice[] = [];
  runBeforeResponse(device, method, async () => relaunches.push(await device.relaunch()));
  await device.sync.syncNow();
  if (!relaunches[0]) throw new Error(`The sync did not call ${method}`);
  return relaunches[0];
}

export function transformListings(
  device: TestDevice,
  transform: (listing: SourceListing) => SourceListing,
) {
  const { remote } = device;
  const listTree = remote.listTree.bind(remote);
  remote.listTree = async (options) => transform(await listTree(options));
}

export function waitForStatus(
  { events, sync }: TestDevice,
  isExpected: (status: ReturnType<typeof sync.getStatus>) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    events.on('syncStatusChanged', () => isExpected(sync.getStatus()) && resolve());
  });
}
