import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';

import type { SandboxPath } from '../sandbox';
import type { PickedFile, SystemUi } from '../systemUi';
import { prepareDestination } from './sandbox';
import { getSandboxUri } from './sandboxUri';

async function movePickedFile(file: File, name: string): Promise<PickedFile> {
  const path: SandboxPath = `cache/picked/${randomUUID()}`;
  await file.move(prepareDestination(path));
  return { name, path };
}

export function createSystemUi(): SystemUi {
  void SplashScreen.preventAutoHideAsync();
  return {
    async openUrl(url) {
      await openURL(url);
    },
    openAppSettings: () => openSettings(),

    async previewFile(path) {
      const file = new File(getSandboxUri(path));
      // The share sheet lists the apps that can open a type that Quick Look cannot show.
      await ((await file.canPreview()) ? file.preview() : shareAsync(file.uri));
    },
    shareEntry: (path) => shareAsync(getSandboxUri(path)),

    async pickPhoto() {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        // Converts HEIC, which desktop Markdown apps cannot show, to JPEG.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      // `fileName` can keep the extension that the photo had before its conversion.
      return movePickedFile(file, Paths.parse(asset.fileName ?? file.name).name + file.extension);
    },

    async pickFile() {
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      return asset ? movePickedFile(new File(asset.uri), asset.name) : null;
    },

    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
