import { splitIntoChunks } from '@/services/common/splitIntoChunks';
import { visitInSlices } from '@/services/common/visitInSlices';
import type { Database } from '@/services/database/database';

import type { DriveNode, NodesById } from './driveNodes';

const ROWS_PER_STATEMENT = 2000;

export interface DeltaState {
  /** Null before the first enumeration. */
  deltaLink: string | null;
  nodes: NodesById;
}

/** Keeps the item tree and its delta link in the vault database, with a copy in memory. */
export class DeltaStore {
  private state: DeltaState | null = null;

  constructor(
    private readonly database: Database,
    private readonly rootItemId: string,
  ) {}

  async loadState(): Promise<DeltaState> {
    if (this.state) return this.state;
    const [delta] = await this.database.selectRows<{ deltaLink: string }>(
      'SELECT delta_link AS deltaLink FROM onedrive_delta WHERE root_item_id = ?',
      [this.rootItemId],
    );
    this.state = { deltaLink: delta?.deltaLink ?? null, nodes: await this.loadNodes() };
    return this.state;
  }

  /** Writes only the nodes that are not the loaded state's own objects. */
  async saveState(deltaLink: string, nodes: NodesById): Promise<void> {
    const { nodes: storedNodes } = await this.loadState();
    const removedIds: string[] = [];
    await visitInSlices(storedNodes.keys(), (id) => {
      if (!nodes.has(id)) removedIds.push(id);
    });
    const changedNodes: DriveNode[] = [];
    await visitInSlices(nodes.values(), (node) => {
      if (node !== storedNodes.get(node.id)) changedNodes.push(node);
    });

    await this.database.runTransaction(async (transaction) => {
      await transaction.runStatement(
        'DELETE FROM onedrive_items WHERE id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(removedIds)],
      );
      for (const chunk of splitIntoChunks(changedNodes, ROWS_PER_STATEMENT)) {
        await transaction.runStatement(
          `REPLACE INTO onedrive_items (id, parent_id, name, kind, size_bytes, modified_at, validator)
           SELECT value ->> 'id', value ->> 'parentId', value ->> 'name', value ->> 'kind',
             value ->> 'sizeBytes', value ->> 'modifiedAt', value ->> 'validator'
           FROM json_each(?)`,
          [JSON.stringify(chunk)],
        );
      }
      await transaction.runStatement(
        'REPLACE INTO onedrive_delta (id, root_item_id, delta_link) VALUES (1, ?, ?)',
        [this.rootItemId, deltaLink],
      );
    });
    this.state = { deltaLink, nodes };
  }

  private async loadNodes(): Promise<NodesById> {
    const nodes: NodesById = new Map();
    let page: DriveNode[] = [];
    do {
      page = await this.database.selectRows<DriveNode>(
        `SELECT id, parent_id AS parentId, name, kind, size_bytes AS sizeBytes,
           modified_at AS modifiedAt, validator
         FROM onedrive_items WHERE id > ? ORDER BY id LIMIT ?`,
        [page.at(-1)?.id ?? '', ROWS_PER_STATEMENT],
      );
      for (const node of page) nodes.set(node.id, node);
    } while (page.length === ROWS_PER_STATEMENT);
    return nodes;
  }
}
