import { createAudioPlayer } from 'expo-audio';

import type { AudioPlayer, PlayerOptions } from '../audio';
import { getSandboxUri } from './sandboxUri';

const STATUS_INTERVAL_MS = 250;
const LOAD_TIMEOUT_MS = 15_000;

type NativePlayer = ReturnType<typeof createAudioPlayer>;

/** AVPlayer does not honour a seek before its item is ready. */
function waitUntilLoaded(player: NativePlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => finishLoad(`timeout of ${LOAD_TIMEOUT_MS} ms`), LOAD_TIMEOUT_MS);
    const subscription = player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
      if (isLoaded || error) finishLoad(error);
    });

    function finishLoad(errorMessage: string | null) {
      clearTimeout(timer);
      subscription.remove();
      if (errorMessage) reject(new Error(`Audio player failed to load: ${errorMessage}`));
      else resolve();
    }

    if (player.isLoaded) finishLoad(null);
  });
}

export async function loadAudioPlayer({
  path,
  title,
  onStatus,
}: PlayerOptions): Promise<AudioPlayer> {
  const player = createAudioPlayer({ uri: getSandboxUri(path) });
  try {
    await waitUntilLoaded(player);
  } catch (error) {
    player.release();
    throw error;
  }
  player.setActiveForLockScreen(true, { title }, { showSeekBackward: true, showSeekForward: true });

  // Status events come from a time observer, so a pause by the system may not produce one.
  const statusTimer = setInterval(
    () => onStatus({ isPlaying: !player.paused, positionMs: player.currentTime * 1000 }),
    STATUS_INTERVAL_MS,
  );

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    // The default tolerances are infinite.
    seekTo: (positionMs) => player.seekTo(positionMs / 1000, 0, 0),
    setRate: (rate) => player.setPlaybackRate(rate),
    release() {
      clearInterval(statusTimer);
      player.release();
    },
  };
}
