import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/hooks/useAppServices';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import {
  getDriveDirectory,
  listDriveDirectories,
  type DriveDirectory,
} from '@/services/sources/onedrive/driveDirectories';
import { createGraphClient } from '@/services/vaults/createSource';

import { useShowVault } from './useShowVault';

/** Browses the signed-in account's OneDrive one level at a time. */
export function useDrivePicker(credentialKey: string) {
  const { t } = useTranslation();
  const { platform, connector } = useAppServices();
  const showVault = useShowVault();
  const graph = useMemo(
    () => createGraphClient(platform, credentialKey),
    [platform, credentialKey],
  );

  const [openedDirectories, setOpenedDirectories] = useState<DriveDirectory[]>([]);
  const rootName = t('vaults.source.onedrive');
  const { id, name } = openedDirectories.at(-1) ?? { id: 'root', name: rootName };

  const listing = useQuery({
    queryKey: ['driveDirectories', credentialKey, id],
    queryFn: () => listDriveDirectories(graph, id),
  });
  const selection = useExclusiveMutation({
    async mutationFn() {
      // Resolves the alias `root` to the item id that delta responses use.
      const directory = await getDriveDirectory(graph, id);
      if (!directory) throw new Error(`Drive item "${id}" does not exist`);
      const vault = await connector.addOneDriveVault(credentialKey, { ...directory, name });
      await showVault(vault.id, 'Indexing');
    },
  });

  return {
    listing,
    selection,
    directoryId: id,
    pathNames: [rootName, ...openedDirectories.map((directory) => directory.name)],
    isAtRoot: openedDirectories.length === 0,
    openDirectory: (directory: DriveDirectory) =>
      setOpenedDirectories([...openedDirectories, directory]),
    openParent: () => setOpenedDirectories(openedDirectories.slice(0, -1)),
  };
}
