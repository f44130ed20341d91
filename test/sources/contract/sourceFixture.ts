import type { Sandbox } from '@/platform/sandbox';
import type { VaultSource } from '@/services/sources/vaultSource';

/** Opens a source on an empty vault. */
export type CreateSourceFixture = () => Promise<{ source: VaultSource; sandbox: Sandbox }>;
