import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactNode } from 'react';

import { ConflictScreen } from '@/app/note/ConflictScreen';
import { DeletedNotesScreen } from '@/app/note/DeletedNotesScreen';
import { ImageViewerScreen } from '@/app/note/ImageViewerScreen';
import { NoteHistoryScreen } from '@/app/note/NoteHistoryScreen';
import { NoteScreen } from '@/app/note/NoteScreen';
import { NoteSettingsScreen } from '@/app/settings/NoteSettingsScreen';
import { IndexingScreen } from '@/app/vaults/IndexingScreen';
import { OneDrivePickerScreen } from '@/app/vaults/OneDrivePickerScreen';
import { VaultListScreen } from '@/app/vaults/VaultListScreen';
import { WebDavFormScreen } from '@/app/vaults/WebDavFormScreen';
import { ActiveRecordingBar } from '@/components/recording/ActiveRecordingBar';
import type { Theme } from '@/constants/theme';
import type { RootStackParams } from '@/hooks/navigation/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';
import { useActiveVault } from '@/hooks/vaults/useVault';

import { PaneLayout } from './PaneLayout';
import { renderScreenLayout, renderVaultScreenLayout, STACK_SCREEN_OPTIONS } from './screenLayout';
import { VaultOverlays } from './VaultOverlays';

const Stack = createNativeStackNavigator<RootStackParams>();

const RESTORED_VAULT_STATE = { routes: [{ name: 'VaultList' }, { name: 'Tabs' }] };

function createNavigationTheme({ isDark, colors }: Theme) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.accent },
  };
}

function StackLayout({ state, children }: { state: NavigationState; children: ReactNode }) {
  const navigation = useNavigation();
  const vault = useActiveVault();
  const hasTabs = state.routes.some((route) => route.name === 'Tabs');

  useEffect(() => {
    if (hasTabs && !vault) navigation.dispatch(StackActions.popTo('VaultList'));
  }, [hasTabs, vault, navigation]);

  return (
    <>
      {children}
      {hasTabs && vault && <VaultOverlays key={vault.id} />}
    </>
  );
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const initialState = useActiveVault() ? RESTORED_VAULT_STATE : undefined;

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <ActiveRecordingBar>
        <Stack.Navigator
          screenOptions={STACK_SCREEN_OPTIONS}
          screenLayout={renderScreenLayout}
          layout={({ state, children }) => <StackLayout state={state}>{children}</StackLayout>}
        >
          <Stack.Screen name="VaultList" component={VaultListScreen} />
          <Stack.Screen name="WebDavForm" component={WebDavFormScreen} />
          <Stack.Screen name="OneDrivePicker" component={OneDrivePickerScreen} />
          <Stack.Group screenLayout={renderVaultScreenLayout}>
            <Stack.Screen name="Indexing" component={IndexingScreen} />
            <Stack.Screen
              name="Tabs"
              component={PaneLayout}
              options={{ animation: 'fade', gestureEnabled: false }}
            />
            <Stack.Screen name="Note" component={NoteScreen} />
            <Stack.Screen name="NoteHistory" component={NoteHistoryScreen} />
            <Stack.Screen name="DeletedNotes" component={DeletedNotesScreen} />
            <Stack.Screen name="Conflict" component={ConflictScreen} />
            <Stack.Screen
              name="ImageViewer"
              component={ImageViewerScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name="NoteSettings" component={NoteSettingsScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </ActiveRecordingBar>
    </NavigationContainer>
  );
}
