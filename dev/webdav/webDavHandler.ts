import fs from 'node:fs';
import { join } from 'node:path';

import { getParentPath, joinPath } from '@/services/files/paths';

import { formatEtag, formatMultistatus } from './formatMultistatus';
import { LockTable } from './lockTable';

export interface DavRequest {
  method: string;
  path: string;
  headers: Record<string, string | undefined>;
  body: Uint8Array;
}

export interface DavResponse {
  status: number;
  headers?: Record<string, string>;
  body?: Uint8Array | string;
}

const READ_METHODS = ['PROPFIND', 'GET', 'HEAD'];

const STATUS_BY_ERROR_CODE: Record<string, number> = {
  ENOENT: 404,
  ENOTDIR: 404,
  EEXIST: 405,
  EISDIR: 405,
  EACCES: 403,
  ENAMETOOLONG: 400,
  ENOSPC: 507,
};

/** Returns the vault path of a request target, or null when it would leave the served directory. */
export function parseRequestPath(target: string): string | null {
  try {
    const { pathname } = new URL(target, 'http://127.0.0.1');
    const segments = pathname.split('/').map(decodeURIComponent);
    const isSafe = segments.every((segment) => segment !== '..' && !/[/\0]/.test(segment));
    return isSafe ? joinPath(...segments) : null;
  } catch {
    return null;
  }
}

/** WebDAV over a directory. File system calls are synchronous, so each request is atomic. */
export class WebDavHandler {
  private readonly locks = new LockTable();

  constructor(private readonly directoryPath: string) {}

  handleRequest(request: DavRequest): DavResponse {
    const { method, path, headers } = request;
    const tokenHeader = headers.if ?? headers['lock-token'];
    if (!READ_METHODS.includes(method)) {
      if (path === '') return { status: 405 };
      if (this.locks.isBlocked(path, tokenHeader)) return { status: 423 };
    }
    try {
      return this.dispatchRequest(request);
    } catch (error) {
      return { status: STATUS_BY_ERROR_CODE[(error as NodeJS.ErrnoException).code ?? ''] ?? 500 };
    }
  }

  private dispatchRequest(request: DavRequest): DavResponse {
    switch (request.method) {
      case 'PROPFIND':
        return this.listProperties(request);
      case 'GET':
      case 'HEAD':
        return { status: 200, body: fs.readFileSync(this.resolvePath(request.path)) };
      case 'PUT':
        return this.writeFile(request);
      case 'MKCOL':
        return this.createDirectory(request);
      case 'MOVE':
        return this.moveEntry(request);
      case 'DELETE':
        if (!this.matchesEtag(request)) return { status: 412 };
        fs.rmSync(this.resolvePath(request.path), { recursive: true });
        return this.removeLock(request);
      case 'LOCK':
        return this.createLock(request);
      case 'UNLOCK':
        return this.removeLock(request);
      default:
        return { status: 405 };
    }
  }

  private listProperties({ path, headers }: DavRequest): DavResponse {
    if (headers.depth !== '0' && headers.depth !== '1') return { status: 403 };
    const stats = fs.statSync(this.resolvePath(path));
    const names =
      headers.depth === '1' && stats.isDirectory() ? fs.readdirSync(this.resolvePath(path)) : [];
    const children = names.flatMap((name) => {
      const childStats = this.getStats(joinPath(path, name));
      return childStats ? [{ path: joinPath(path, name), stats: childStats }] : [];
    });
    return {
      status: 207,
      headers: { 'Content-Type': 'application/xml; charset=utf-8' },
      body: formatMultistatus([{ path, stats }, ...children]),
    };
  }

  private matchesEtag({ path, headers }: Pick<DavRequest, 'path' | 'headers'>): boolean {
    const stats = this.getStats(path);
    return !headers['if-match'] || headers['if-match'] === (stats && formatEtag(stats));
  }

  private writeFile({ path, headers, body }: DavRequest): DavResponse {
    if (!this.hasParent(path)) return { status: 409 };
    const stats = this.getStats(path);
    if (!this.matchesEtag({ path, headers })) return { status: 412 };
    if (headers['if-none-match'] === '*' && stats) return { status: 412 };
    fs.writeFileSync(this.resolvePath(path), body);
    // The kernel's clock is coarse: without this, two quick writes of one size share an ETag.
    const modifiedAt = new Date(Math.max(Date.now(), Math.round(stats?.mtimeMs ?? 0) + 1));
    fs.utimesSync(this.resolvePath(path), modifiedAt, modifiedAt);
    return { status: stats ? 204 : 201 };
  }

  private createDirectory({ path }: DavRequest): DavResponse {
    if (!this.hasParent(path)) return { status: 409 };
    fs.mkdirSync(this.resolvePath(path));
    return { status: 201 };
  }

  private moveEntry({ path, headers }: DavRequest): DavResponse {
    const destinationPath = parseRequestPath(headers.destination ?? '');
    if (!destinationPath) return { status: 400 };
    if (!this.getStats(path)) return { status: 404 };
    if (!this.hasParent(destinationPath)) return { status: 409 };
    if (this.locks.isBlocked(destinationPath, headers.if)) return { status: 423 };
    if (headers.overwrite === 'F' && this.getStats(destinationPath)) return { status: 412 };
    fs.renameSync(this.resolvePath(path), this.resolvePath(destinationPath));
    return { status: 201 };
  }

  private createLock({ path }: DavRequest): DavResponse {
    if (!this.hasParent(path)) return { status: 409 };
    // RFC 4918, section 7.3: locking an unmapped URL creates an empty file.
    const isUnmapped = !this.getStats(path);
    if (isUnmapped) fs.writeFileSync(this.resolvePath(path), '');
    const token = this.locks.createLock(path);
    return { status: isUnmapped ? 201 : 200, headers: { 'Lock-Token': `<${token}>` } };
  }

  private removeLock({ path }: DavRequest): DavResponse {
    this.locks.removeLock(path);
    return { status: 204 };
  }

  private hasParent(path: string): boolean {
    return this.getStats(getParentPath(path))?.isDirectory() ?? false;
  }

  private getStats(path: string): fs.Stats | undefined {
    return fs.statSync(this.resolvePath(path), { throwIfNoEntry: false });
  }

  private resolvePath(path: string): string {
    return join(this.directoryPath, path);
  }
}
