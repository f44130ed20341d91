import { z } from 'zod';

import type { Sandbox, SandboxFile, SandboxPath } from '@/platform/sandbox';
import { requireSandboxFile } from '@/services/files/sandboxFiles';
import { BINARY_CONTENT_TYPE } from '@/services/sources/httpProtocol';
import { isPathError, SourceError } from '@/services/sources/sourceError';

import {
  driveItemSchema,
  FAIL_ON_CONFLICT_PROPERTY,
  putContent,
  type DriveItem,
} from './driveItems';
import type { GraphClient } from './graphClient';
import { parseResponse, type NamedResponse } from './parseResponse';

/** The lower of the two limits that versions of Microsoft's reference give for one request. */
const MAX_SIMPLE_UPLOAD_BYTES = 4_000_000;
/** 5 MiB. Graph requires a multiple of 320 KiB. */
const RANGE_SIZE_BYTES = 16 * 327_680;

const createdSessionSchema = z.object({ uploadUrl: z.string() });
const sessionStatusSchema = z.object({ nextExpectedRanges: z.array(z.string()) });

interface UploadSession {
  uploadUrl: string;
  byteOffset: number;
}

/** Uploads new files, holding at most one range of each in memory. */
export class FileUploader {
  /** Lets a retry resume. An upload URL is a credential, so it is kept only in memory. */
  private readonly uploadUrls = new Map<string, string>();

  constructor(
    private readonly graph: GraphClient,
    private readonly sandbox: Sandbox,
  ) {}

  async uploadFile(itemUrl: string, sourcePath: SandboxPath, signal?: AbortSignal) {
    const file = await requireSandboxFile(this.sandbox, sourcePath);
    if (file.sizeBytes <= MAX_SIMPLE_UPLOAD_BYTES) {
      const bytes = await this.sandbox.readFile(sourcePath);
      const response = await putContent(this.graph, { itemUrl, bytes, eTag: null, signal });
      return parseResponse(response, driveItemSchema);
    }

    const uploadKey = JSON.stringify([itemUrl, file]);
    const session =
      (await this.resumeSession(uploadKey, signal)) ?? (await this.createSession(itemUrl));
    this.uploadUrls.set(uploadKey, session.uploadUrl);
    const item = await this.sendRanges(session, file, signal);
    this.uploadUrls.delete(uploadKey);
    return item;
  }

  private async createSession(itemUrl: string): Promise<UploadSession> {
    const response = await this.graph.sendJson('POST', `${itemUrl}/createUploadSession`, {
      item: FAIL_ON_CONFLICT_PROPERTY,
    });
    return { uploadUrl: parseResponse(response, createdSessionSchema).uploadUrl, byteOffset: 0 };
  }

  private async resumeSession(uploadKey: string, signal?: AbortSignal) {
    const uploadUrl = this.uploadUrls.get(uploadKey);
    if (!uploadUrl) return null;
    try {
      const request = { method: 'GET', url: uploadUrl, signal };
      const byteOffset = getNextOffset(await this.graph.sendPreauthenticated(request));
      return byteOffset === null ? null : { uploadUrl, byteOffset };
    } catch (error) {
      // The session has expired or ended, so a new one starts.
      if (isPathError(error)) return null;
      throw error;
    }
  }

  private async sendRanges(
    session: UploadSession,
    file: SandboxFile,
    signal?: AbortSignal,
  ): Promise<DriveItem> {
    let { byteOffset } = session;
    for (;;) {
      const byteLength = Math.min(RANGE_SIZE_BYTES, file.sizeBytes - byteOffset);
      const response = await this.graph.sendPreauthenticated({
        method: 'PUT',
        url: session.uploadUrl,
        headers: {
          'Content-Type': BINARY_CONTENT_TYPE,
          'Content-Range': `bytes ${byteOffset}-${byteOffset + byteLength - 1}/${file.sizeBytes}`,
        },
        body: await this.sandbox.readRange(file.path, byteOffset, byteLength),
        signal,
      });
      if (response.status === 404) throw new SourceError('serverError', 'Upload session expired');
      if (response.status !== 202) return parseResponse(response, driveItemSchema);

      const nextOffset = getNextOffset(response);
      if (nextOffset === null || nextOffset <= byteOffset) {
        throw new SourceError('invalidResponse', `Upload did not advance past byte ${byteOffset}`);
      }
      byteOffset = nextOffset;
    }
  }
}

/** A range is `start-` or `start-end`. */
function getNextOffset(response: NamedResponse): number | null {
  const [range] = parseResponse(response, sessionStatusSchema).nextExpectedRanges;
  return range === undefined ? null : Number.parseInt(range, 10);
}
