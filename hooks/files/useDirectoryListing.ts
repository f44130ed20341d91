import { keepPreviousData } from '@tanstack/react-query';

import { useVaultQuery } from '@/hooks/vaults/useVaultQuery';
import { useSettingsStore } from '@/store/useSettingsStore';

/**
 * The entries of a directory in the user's sort order. `data` is null when it does not exist. While
 * `isPaused` is true, `data` keeps its value.
 */
export function useDirectoryListing(directoryPath: string, { isPaused = false } = {}) {
  const sort = useSettingsStore((settings) => settings.fileSort);
  return useVaultQuery(
    ['directory', directoryPath, sort],
    (vault) => vault.browser.listDirectory(directoryPath, sort),
    { enabled: !isPaused, placeholderData: keepPreviousData },
  );
}
