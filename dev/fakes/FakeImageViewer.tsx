import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { IconButton } from '@/components/IconButton';
import { SPACING } from '@/constants/layout';
import type { ImageViewerProps } from '@/core/dependencies/imageViewer';

/** react-native-image-viewing has no web build. This viewer pages with buttons and cannot zoom. */
export function FakeImageViewer({
  imageUris,
  initialIndex,
  renderHeader,
}: ImageViewerProps<ReactElement>): ReactElement {
  const [imageIndex, setImageIndex] = useState(initialIndex);

  function handleStep(indexDelta: number): void {
    setImageIndex((imageIndex + indexDelta + imageUris.length) % imageUris.length);
  }

  return (
    <Portal>
      <View aria-modal style={styles.viewer}>
        <Image
          source={{ uri: imageUris[imageIndex] }}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        {renderHeader(imageIndex)}
        <View style={styles.steps}>
          <IconButton
            icon="chevron-left"
            color="onOverlay"
            label="Previous image"
            onPress={() => handleStep(-1)}
          />
          <IconButton
            icon="chevron-right"
            color="onOverlay"
            label="Next image"
            onPress={() => handleStep(1)}
          />
        </View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, justifyContent: 'space-between', backgroundColor: 'black' },
  steps: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xxl, padding: SPACING.xxl },
});
