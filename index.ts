import { registerRootComponent } from 'expo';

import { createApp } from './app/App';
import { createIosPlatform } from './platform/expo/createIosPlatform';

registerRootComponent(createApp(createIosPlatform()));
