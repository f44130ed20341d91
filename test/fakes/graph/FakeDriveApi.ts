import type { HttpResponse } from '@/platform/http';
import { getBaseName, getParentPath } from '@/services/files/paths';

import type { FakeContentHost } from './FakeContentHost';
import { ROOT_ID, type FakeDrive, type StoredItem } from './FakeDrive';
import type { FakeListings } from './FakeListings';
import { formatETag, formatItem } from './formatItem';
import { createJsonResponse, GraphError, parseJsonBody, type GraphRequest } from './graphHttp';

const CONFLICT_BEHAVIOR = '@microsoft.graph.conflictBehavior';

/** `/items/{id}`, then an optional `:/{path}:`, then an optional `/{action}`. */
const ITEM_URL_PATTERN = /^\/v1\.0\/me\/drive\/items\/([^/:]+)(?::\/([^:]+):)?(?:\/(\w+))?$/;

interface ItemRequest extends GraphRequest {
  baseId: string;
  path: string;
}

interface ItemBody {
  name?: string;
  folder?: object;
  parentReference?: { id: string };
  [CONFLICT_BEHAVIOR]?: string;
}

/** The endpoints below `/me/drive/items`. */
export class FakeDriveApi {
  constructor(
    private readonly drive: FakeDrive,
    private readonly listings: FakeListings,
    private readonly contentHost: FakeContentHost,
  ) {}

  handleRequest(graphRequest: GraphRequest): HttpResponse {
    const [, id, path = '', action = 'item'] =
      ITEM_URL_PATTERN.exec(graphRequest.url.pathname) ?? [];
    if (!id) throw new GraphError(400, 'BadRequest');
    const baseId = id === 'root' ? ROOT_ID : decodeURIComponent(id);
    const request = { ...graphRequest, baseId, path: decodeURIComponent(path) };

    switch (`${request.method} ${action}`) {
      case 'GET item':
        return this.createItemResponse(200, this.requireItem(request), request);
      case 'PATCH item':
        return this.moveItem(request);
      case 'DELETE item':
        return this.deleteItem(request);
      case 'GET children':
        return this.listings.listChildren(this.requireItem(request), request.url);
      case 'POST children':
        return this.createDirectory(request);
      case 'GET delta':
        return this.listings.listDelta(this.requireItem(request), request.url);
      case 'GET content':
        return this.contentHost.redirectToDownload(this.requireItem(request));
      case 'PUT content': {
        const conflictBehavior = request.url.searchParams.get(CONFLICT_BEHAVIOR);
        return this.writeContent(request, request.body, conflictBehavior);
      }
      case 'POST createUploadSession':
        return this.createUploadSession(request);
      default:
        throw new GraphError(400, 'BadRequest');
    }
  }

  private moveItem(request: ItemRequest): HttpResponse {
    const item = this.requireItem(request);
    const { name = item.name, parentReference } = parseJsonBody<ItemBody>(request);
    const parentId = parentReference?.id ?? item.parentId ?? '';
    return this.createItemResponse(200, this.drive.moveItem(item, parentId, name), request);
  }

  private createDirectory(request: ItemRequest): HttpResponse {
    const { name = '', folder } = parseJsonBody<ItemBody>(request);
    if (!folder) throw new GraphError(400, 'invalidRequest');
    const directory = this.drive.createItem(this.requireItem(request).id, name);
    return this.createItemResponse(201, directory, request);
  }

  private createUploadSession(request: ItemRequest): HttpResponse {
    const conflictBehavior = parseJsonBody<{ item?: ItemBody }>(request).item?.[CONFLICT_BEHAVIOR];
    this.assertWritable(request, conflictBehavior);
    return this.contentHost.createUploadSession((bytes) =>
      this.writeContent(request, bytes, conflictBehavior),
    );
  }

  /** Creates missing parents, and replaces a file unless `conflictBehavior` is `fail`. */
  private writeContent(request: ItemRequest, bytes: Uint8Array, conflictBehavior?: string | null) {
    const { path, baseId } = request;
    this.assertWritable(request, conflictBehavior);
    const existingItem = this.drive.findItem(path, baseId);
    const parent = this.drive.createDirectory(getParentPath(path), baseId);
    const item = existingItem ?? this.drive.createItem(parent.id, getBaseName(path));
    const file = this.drive.setContent(item, new Uint8Array(bytes));
    return this.createItemResponse(existingItem ? 200 : 201, file, request);
  }

  private assertWritable({ path, baseId, headers }: ItemRequest, conflictBehavior?: string | null) {
    const item = this.drive.findItem(path, baseId);
    if (!item) return;
    if (conflictBehavior === 'fail' || !item.content) {
      throw new GraphError(409, 'nameAlreadyExists');
    }
    if (headers['if-match'] && headers['if-match'] !== formatETag(item)) {
      throw new GraphError(412, 'resourceModified');
    }
  }

  private deleteItem(request: ItemRequest) {
    const item = this.requireItem(request);
    if ((request.headers['if-match'] ?? formatETag(item)) !== formatETag(item)) {
      throw new GraphError(412, 'resourceModified');
    }
    this.drive.deleteItem(item);
    return { status: 204, headers: {}, body: new Uint8Array() };
  }

  private requireItem({ path, baseId }: ItemRequest): StoredItem {
    return this.drive.requireItem(path, baseId);
  }

  private createItemResponse(status: number, item: StoredItem, { url }: ItemRequest) {
    return createJsonResponse(status, formatItem(this.drive, item, url));
  }
}
