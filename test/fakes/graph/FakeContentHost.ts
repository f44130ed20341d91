import type { HttpResponse } from '@/platform/http';

import type { FakeDrive, StoredItem } from './FakeDrive';
import { CONTENT_ORIGIN, createJsonResponse, GraphError, type GraphRequest } from './graphHttp';

const RANGE_UNIT_BYTES = 327_680;
const SESSION_LIFETIME_MS = 24 * 3_600_000;

interface UploadSession {
  bytes: Uint8Array | null;
  receivedByteCount: number;
  commitUpload(bytes: Uint8Array): HttpResponse;
}

/** The host of pre-authenticated download and upload URLs. */
export class FakeContentHost {
  private readonly sessions = new Map<string, UploadSession>();
  private sessionCount = 0;

  constructor(private readonly drive: FakeDrive) {}

  redirectToDownload({ id, content }: StoredItem): HttpResponse {
    if (!content) throw new GraphError(404, 'itemNotFound');
    const location = `${CONTENT_ORIGIN}/download/${id}?tempauth=download-secret`;
    return { status: 302, headers: { location }, body: new Uint8Array() };
  }

  createUploadSession(commitUpload: UploadSession['commitUpload']): HttpResponse {
    this.sessionCount += 1;
    const session = { bytes: null, receivedByteCount: 0, commitUpload };
    this.sessions.set(`${this.sessionCount}`, session);
    const uploadUrl = `${CONTENT_ORIGIN}/upload/${this.sessionCount}?tempauth=upload-secret`;
    return createJsonResponse(200, { uploadUrl, ...formatSession(session) });
  }

  expireUploadSessions(): void {
    this.sessions.clear();
  }

  handleRequest(request: GraphRequest): HttpResponse {
    if (request.headers.authorization) throw new GraphError(401, 'unauthenticated');
    const [, route, id = ''] = request.url.pathname.split('/');
    if (route === 'download') {
      const { content } = this.drive.requireItem('', id);
      return { status: 200, headers: {}, body: new Uint8Array(content?.bytes ?? []) };
    }

    const session = this.sessions.get(id);
    if (!session) throw new GraphError(404, 'itemNotFound');
    if (request.method === 'GET') return createJsonResponse(200, formatSession(session));

    const bytes = appendRange(session, request);
    if (session.receivedByteCount < bytes.length) {
      return createJsonResponse(202, formatSession(session));
    }
    this.sessions.delete(id);
    return session.commitUpload(bytes);
  }
}

function appendRange(session: UploadSession, { headers, body }: GraphRequest): Uint8Array {
  const match = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(headers['content-range'] ?? '');
  const [firstIndex = NaN, lastIndex = NaN, totalLength = NaN] = match?.slice(1).map(Number) ?? [];
  const isAligned = lastIndex === totalLength - 1 || body.length % RANGE_UNIT_BYTES === 0;
  if (lastIndex - firstIndex + 1 !== body.length || !isAligned) {
    throw new GraphError(400, 'invalidRequest');
  }
  if (firstIndex !== session.receivedByteCount) throw new GraphError(416, 'invalidRange');

  session.bytes ??= new Uint8Array(totalLength);
  session.bytes.set(body, firstIndex);
  session.receivedByteCount += body.length;
  return session.bytes;
}

function formatSession({ receivedByteCount }: UploadSession) {
  return {
    expirationDateTime: new Date(Date.now() + SESSION_LIFETIME_MS).toISOString(),
    nextExpectedRanges: [`${receivedByteCount}-`],
  };
}
