import { registerRootComponent } from 'expo';

import { createApp } from '@/app/App';

import { createPreviewPlatform } from './platform/createPreviewPlatform';
import { resetStorageIfRequested } from './platform/resetStorage';

async function startPreview() {
  await resetStorageIfRequested();
  registerRootComponent(createApp(await createPreviewPlatform()));
}

void startPreview();
