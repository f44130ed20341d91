import { Image } from 'expo-image';
import { ScrollView, StyleSheet } from 'react-native';

const MAX_ZOOM_SCALE = 6;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError(): void;
}

/** Pinch, pan and bounce are those of the native scroll view. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps) {
  return (
    <ScrollView
      centerContent
      maximumZoomScale={MAX_ZOOM_SCALE}
      alwaysBounceVertical={false}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.fill}
    >
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri }}
        contentFit="contain"
        // Zooming needs the full resolution, and the vault's own cache already holds the file.
        allowDownscaling={false}
        cachePolicy="none"
        onError={onError}
        style={styles.fill}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
