import assert from 'node:assert/strict';

import { Random } from '@/bench/support/random';
import { SourceError } from '@/services/sources/sourceError';
import type { WriteResult } from '@/services/sources/vaultSource';
import { InMemoryStorage } from '@/test/fakes/InMemoryVaultSource';
import type { SourceCall } from '@/test/sync/interceptSource';
import { TestDevice } from '@/test/sync/TestDevice';

import { assertConverged, readSourceFiles } from './convergence';
import { SavedTextTracker } from './SavedTextTracker';
import { SimulatedUser } from './SimulatedUser';

const STEP_COUNT = 60;
const SETTLING_ROUND_COUNT = 4;
const INITIAL_PATHS = [
  'a.md',
  'b.md',
  'd/a.md',
  'd/e/c.md',
  'd/x.png',
  '자료/회의.md'.normalize('NFD'),
];

interface LocalTree {
  paths: string[];
  texts: Record<string, string | null>;
}

function isCompletedUpload({ method }: SourceCall, result: unknown): boolean {
  return (
    method === 'uploadFile' ||
    (method === 'writeFile' && (result as WriteResult).status === 'written')
  );
}

/** Two devices share one source through a network that fails. Everything follows from the seed. */
export class Simulation {
  readonly trace: string[] = [];
  readonly eventCounts = new Map<string, number>();
  private readonly random: Random;
  private readonly textTracker = new SavedTextTracker();
  private readonly storage: InMemoryStorage;
  private readonly maxConcurrency: number;
  private readonly users: SimulatedUser[] = [];
  private activeUsers: SimulatedUser[] = [];
  private expectedTree: LocalTree | null = null;
  private faultRate = 0;
  private isInterleaving = false;

  constructor(seed: number) {
    this.random = new Random(seed);
    this.maxConcurrency = this.random.pickItem([1, 4]);
    this.storage = new InMemoryStorage({
      hasItemIds: this.random.nextBoolean(0.4),
      isCaseInsensitive: this.random.nextBoolean(0.5),
      omitsValidators: this.random.nextBoolean(0.15),
    });
  }

  /** Rejects when a text is lost or the devices do not converge. */
  async run() {
    try {
      await this.startDevices();
      await this.runSteps();
      await this.verifyOutcome();
    } finally {
      for (const { device } of this.users) await device.dispose();
    }
  }

  private async startDevices() {
    this.trace.push(JSON.stringify({ ...this.storage.options, concurrency: this.maxConcurrency }));
    for (const isFirst of [true, false]) {
      const device = await TestDevice.launch(this.storage, this.maxConcurrency);
      for (const path of isFirst ? INITIAL_PATHS : []) {
        const text = this.textTracker.createLine() + this.textTracker.createLine();
        device.remote.setText(path, text);
        this.textTracker.recordSave(text);
      }
      const user = new SimulatedUser(device, this.random, this.textTracker);
      this.users.push(user);
      // The second device makes its first sync under faults.
      if (isFirst) await device.sync.syncNow();
      this.connectDevice(user, device);
    }
    this.activeUsers = this.users.slice(0, this.random.nextBoolean(0.2) ? 1 : 2);
    this.expectedTree = await this.readSoleUserTree();
  }

  private async runSteps() {
    this.faultRate = this.random.pickItem([0, 0.02, 0.08]);
    for (let step = 0; step < STEP_COUNT; step++) {
      const user = this.random.pickItem(this.users);
      const fraction = this.random.nextFraction();
      if (fraction < 0.6) await this.performUserAction();
      else if (fraction < 0.9) await this.syncDevice(user);
      else if (fraction < 0.97) this.changeNetwork(user);
      else await this.restartDevice(user);
    }
    this.faultRate = 0;
  }

  private async verifyOutcome() {
    const devices = this.users.map(({ device }) => device);
    for (const device of devices) {
      device.interceptor = null;
      device.network.setConnectionType('unmetered');
    }
    for (let round = 0; round < SETTLING_ROUND_COUNT; round++) {
      for (const { sync } of devices) await sync.resolveMassDeletion('delete');
    }

    const sourceTexts = readSourceFiles(this.storage).map(({ text }) => text);
    const missingTokens = this.textTracker.findMissingTokens(sourceTexts);
    assert(missingTokens.length === 0, `The source lacks ${missingTokens.join()}`);
    for (const device of devices) await assertConverged(device);
    assert.deepEqual(await this.readSoleUserTree(), this.expectedTree);
  }

  private logEvent(user: SimulatedUser, name: string, detail = '') {
    this.trace.push(`device ${this.users.indexOf(user)}: ${name} ${detail}`.trim());
    this.eventCounts.set(name, (this.eventCounts.get(name) ?? 0) + 1);
  }

  private connectDevice(user: SimulatedUser, device: TestDevice) {
    user.device = device;
    device.interceptor = (call, send) => this.interceptCall(user, call, send);
  }

  private async performUserAction() {
    const user = this.random.pickItem(this.activeUsers);
    assert.deepEqual(await this.readSoleUserTree(), this.expectedTree);
    this.logEvent(user, 'user action', await user.performAction());
    this.expectedTree = await this.readSoleUserTree();
  }

  /** When only one user is active, nothing but that user may change their tree, despite faults. */
  private async readSoleUserTree(): Promise<LocalTree | null> {
    const [user, otherUser] = this.activeUsers;
    if (!user || otherUser) return null;
    return { paths: await user.device.listPaths(), texts: await user.device.getTexts() };
  }

  private async syncDevice(user: SimulatedUser) {
    const { device } = user;
    const { sync } = device;
    this.logEvent(user, 'sync');
    if (sync.getStatus().massDeletion) await sync.resolveMassDeletion('delete');
    else await (this.random.nextBoolean(0.6) ? sync.syncNow() : sync.requestUpload());

    const { errorCode, failures } = sync.getStatus();
    const codes = [errorCode, ...failures.map(({ code }) => code)];
    const wasKilled = user.device !== device;
    assert(wasKilled || !codes.includes('deviceError'), JSON.stringify(sync.getStatus()));
  }

  private changeNetwork(user: SimulatedUser) {
    const isOffline = this.random.nextBoolean(0.4);
    this.logEvent(user, isOffline ? 'offline' : 'online');
    user.device.network.setConnectionType(isOffline ? 'none' : 'unmetered');
  }

  private async restartDevice(user: SimulatedUser) {
    this.logEvent(user, 'restart');
    this.connectDevice(user, await user.device.relaunch());
  }

  private async interceptCall<Result>(
    user: SimulatedUser,
    call: SourceCall,
    send: () => Promise<Result>,
  ): Promise<Result> {
    // `deleteEntry` is unconditional, so the other device never runs between the check that
    // precedes a deletion and the deletion itself. See "Limits" in docs/sync.md.
    const otherUser = this.users.find((candidate) => candidate !== user);
    if (otherUser && this.maxConcurrency === 1 && call.method !== 'deleteEntry') {
      await this.interleaveTask(0.08, () => this.syncDevice(otherUser));
    }
    this.logEvent(user, 'request', `${call.method} ${call.path}`);
    // The engine looks up the root only after a dropped connection, which often stays down.
    const isProbe = call.method === 'getEntry' && call.path === '';
    if (this.random.nextBoolean(isProbe ? 0.7 : this.faultRate))
      throw this.createFault(user, 'lost request');

    const result = await send();
    if (isCompletedUpload(call, result) && this.random.nextBoolean(this.faultRate)) {
      user.device.remote.truncateFile(call.path, this.random.nextFraction());
      throw this.createFault(user, 'truncated upload');
    }
    await this.interleaveTask(0.08, () => this.performUserAction());
    await this.interleaveTask(this.faultRate, () => this.restartDevice(user));
    if (this.random.nextBoolean(this.faultRate * 2)) throw this.createFault(user, 'lost response');
    return result;
  }

  /** Runs `task` while a request is in flight. Such tasks do not nest. */
  private async interleaveTask(probability: number, task: () => Promise<void>) {
    if (this.isInterleaving || !this.random.nextBoolean(probability)) return;
    this.isInterleaving = true;
    await task().finally(() => (this.isInterleaving = false));
  }

  private createFault(user: SimulatedUser, name: string): SourceError {
    const code = this.random.pickItem(['unreachable', 'serverError'] as const);
    this.logEvent(user, name, code);
    return new SourceError(code, `Simulated ${name}`);
  }
}
