import { keepPreviousData } from '@tanstack/react-query';

import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import { useSettingsStore } from '@/store/useSettingsStore';

/** The entries of a directory in the user's sort order. `data` is null when it does not exist. */
export function useDirectoryListing(directoryPath: string) {
  const sort = useSettingsStore((settings) => settings.fileSort);
  return useVaultQuery(
    ['directory', directoryPath, sort],
    (vault) => vault.browser.listDirectory(directoryPath, sort),
    { refreshOn: ['entriesChanged'], placeholderData: keepPreviousData },
  );
}
