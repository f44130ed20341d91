import {
  useNavigation,
  type CompositeNavigationProp,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { NoteTarget } from '@/store/useNotePaneStore';

/** The stack inside the Files tab. */
export type FilesStackParams = {
  Directory: { directoryPath: string };
  Trash: undefined;
};

export type TabParams = {
  Files: NavigatorScreenParams<FilesStackParams> | undefined;
  Search: undefined;
  Recent: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  VaultList: undefined;
  /** `vaultId` names an existing vault whose credentials the form replaces. */
  WebDavForm: { vaultId: string } | undefined;
  OneDrivePicker: { credentialKey: string };

  // The routes below need an open vault.
  Indexing: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Note: NoteTarget;
  NoteHistory: { entryId: number };
  DeletedNotes: undefined;
  Conflict: { entryId: number };
  ImageViewer: { entryId: number };
  NoteSettings: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type FilesScreenProps<Name extends keyof FilesStackParams> = NativeStackScreenProps<
  FilesStackParams,
  Name
>;

type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<FilesStackParams>,
  NativeStackNavigationProp<RootStackParams>
>;

/**
 * `Directory` and `Trash` are reachable by name only from inside the Files tab. Outside a screen
 * the stack helpers (`push`, `popTo`) are missing: dispatch `StackActions` there.
 */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
