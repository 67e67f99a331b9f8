import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_NAVIGATION_FONT_SCALE, SPACING } from '@/constants/layout';
import { useDependencies } from '@/context/DependenciesContext';
import { useDiaryTheme } from '@/context/ThemeContext';
import type { ImageFile } from '@/core/images/image';

import { IconButton } from '../IconButton';
import { Typography } from '../Typography';

interface FullScreenImagesProps {
  images: ImageFile[];
  initialIndex: number;
  onClose: () => void;
  /** Called after `onClose`, because a dialog cannot open above the viewer's native modal. */
  onDelete?: (imageIndex: number) => void;
}

export function FullScreenImages({
  images,
  initialIndex,
  onClose,
  onDelete,
}: FullScreenImagesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const { ImageViewer, fileStore } = useDependencies();
  const insets = useSafeAreaInsets();

  function handleDelete(imageIndex: number): void {
    onClose();
    onDelete?.(imageIndex);
  }

  function renderHeader(imageIndex: number): ReactElement {
    return (
      <View
        role="banner"
        style={[
          styles.header,
          { backgroundColor: colors.overlay, paddingTop: insets.top + SPACING.xs },
        ]}
      >
        <IconButton icon="close" color="onOverlay" label={t('actions.close')} onPress={onClose} />
        <Typography
          variant="value"
          color="onOverlay"
          isBold
          maxFontSizeMultiplier={MAX_NAVIGATION_FONT_SCALE}
          style={styles.title}
        >
          {t('photos.position', { number: imageIndex + 1, total: images.length })}
        </Typography>
        {onDelete && (
          <IconButton
            icon="trash-can-outline"
            color="onOverlay"
            label={t('actions.delete')}
            onPress={() => handleDelete(imageIndex)}
          />
        )}
      </View>
    );
  }

  return (
    <ImageViewer
      imageUris={images.map((image) => fileStore.getUri(image.filePath))}
      initialIndex={initialIndex}
      renderHeader={renderHeader}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.xs },
  title: { flex: 1 },
});
