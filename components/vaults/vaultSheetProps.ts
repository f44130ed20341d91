import type { SheetControlProps } from '@/components/ui/Sheet';
import type { VaultRecord } from '@/services/vaults/vaultRegistry';

export interface VaultSheetProps extends SheetControlProps {
  record: VaultRecord;
}
