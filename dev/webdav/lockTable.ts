import { randomUUID } from 'node:crypto';

const LOCK_TIMEOUT_MS = 30_000;

/** Exclusive write locks of depth 0, by vault path. */
export class LockTable {
  private readonly locks = new Map<string, { token: string; expiresAt: number }>();

  /** True when `path` has an active lock whose token is not in `tokenHeader`. */
  isBlocked(path: string, tokenHeader = ''): boolean {
    const lock = this.locks.get(path);
    return lock !== undefined && lock.expiresAt > Date.now() && !tokenHeader.includes(lock.token);
  }

  createLock(path: string): string {
    const token = `urn:uuid:${randomUUID()}`;
    this.locks.set(path, { token, expiresAt: Date.now() + LOCK_TIMEOUT_MS });
    return token;
  }

  removeLock(path: string): void {
    this.locks.delete(path);
  }
}
