import { AppState } from 'react-native';

import { GalpiSystem } from '@/modules/galpi-system';

import type { AppLifecycle, LifecycleState } from '../lifecycle';

export const lifecycle: AppLifecycle = {
  addListener(listener) {
    let previousState: LifecycleState | undefined;
    const subscription = AppState.addEventListener('change', (status) => {
      // `inactive` counts as background: the app switcher can terminate an app in that state.
      const state = status === 'active' ? 'foreground' : 'background';
      if (state === previousState) return;
      previousState = state;
      listener(state);
    });
    return () => subscription.remove();
  },

  async runBackgroundTask(taskName, task) {
    const taskId = await GalpiSystem.beginBackgroundTask(taskName);
    try {
      return await task();
    } finally {
      await GalpiSystem.endBackgroundTask(taskId);
    }
  },
};
