import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useDependencies } from '@/context/DependenciesContext';
import { useDiaryTheme } from '@/context/ThemeContext';

import { Icon } from '../Icon';
import { Typography } from '../Typography';

interface StoredImageProps {
  filePath: string | null;
  /** Adds "No photo yet" to the placeholder. Size such an image with `minHeight`. */
  hasPlaceholderCaption?: boolean;
  style: StyleProp<ViewStyle>;
}

/** A photo or scan from the sandbox. It shows a placeholder without a path or without its file. */
export function StoredImage({
  filePath,
  hasPlaceholderCaption = false,
  style,
}: StoredImageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const { fileStore } = useDependencies();
  // A path and not a flag, because a list reuses this component for other rows.
  const [failedPath, setFailedPath] = useState<string | null>(null);

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}>
      {filePath !== null && filePath !== failedPath ? (
        <Image
          source={{ uri: fileStore.getUri(filePath) }}
          recyclingKey={filePath}
          // The disk cache would keep a copy of a deleted deed scan.
          cachePolicy="memory"
          onError={() => setFailedPath(filePath)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={styles.placeholder}>
          <Icon name="image-off-outline" />
          {hasPlaceholderCaption && (
            <Typography variant="caption" color="onSurfaceVariant" isCentred>
              {t('photos.none')}
            </Typography>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', borderRadius: RADIUS.input, overflow: 'hidden' },
  placeholder: { alignItems: 'center', padding: SPACING.xs },
});
