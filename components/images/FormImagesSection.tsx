import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZE, RADIUS, ROUND_TOUCH_TARGET, SPACING } from '@/constants/layout';
import { useDiaryTheme } from '@/context/ThemeContext';
import type { ImageFile } from '@/core/images/image';
import type { FormState } from '@/hooks/forms/useDiaryForm';

import { Icon } from '../Icon';
import { Section } from '../Section';
import { Touchable } from '../Touchable';
import { AddImageTile } from './AddImageTile';
import { FullScreenImages } from './FullScreenImages';
import { ImageButton } from './ImageButton';

interface FormImagesSectionProps {
  title: string;
  addLabel: string;
  form: FormState;
  /** The images that the record had before this form opened. */
  savedImages?: ImageFile[];
  /** The fields above the images. */
  children?: ReactNode;
}

/** The grid in which a form's photos or deed scans are added, viewed and removed. */
export function FormImagesSection({
  title,
  addLabel,
  form,
  savedImages = [],
  children,
}: FormImagesSectionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useDiaryTheme();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const { imageKind, imagePicker, removedImageIds } = form;
  const images = [...savedImages.filter(({ id }) => !removedImageIds.includes(id)), ...form.images];
  const libraryAction = {
    label: t('photos.fromLibrary'),
    onPress: () => imagePicker.pickImages('library'),
  };

  return (
    <Section title={title} action={libraryAction}>
      {children}
      <View style={styles.grid}>
        {images.map((image, index) => (
          <View key={image.id} style={styles.cell}>
            <ImageButton
              filePath={image.filePath}
              label={t(`images.${imageKind}.name`, { number: index + 1 })}
              onPress={() => setViewedIndex(index)}
              style={styles.square}
            />
            <Touchable
              aria-label={t(`images.${imageKind}.remove`, { number: index + 1 })}
              onPress={() => form.removeImage(image.id)}
              style={styles.removeButton}
            >
              <View style={[styles.removeIcon, { backgroundColor: colors.overlay }]}>
                <Icon name="close" size={ICON_SIZE.sm} color="onOverlay" />
              </View>
            </Touchable>
          </View>
        ))}
        <View style={styles.cell}>
          <AddImageTile
            label={addLabel}
            isBusy={imagePicker.isImporting}
            onPress={() => imagePicker.pickImages('camera')}
            style={styles.square}
          />
        </View>
      </View>
      {viewedIndex !== null && (
        <FullScreenImages
          images={images}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  square: { width: '100%', aspectRatio: 1 },
  removeButton: { ...ROUND_TOUCH_TARGET, position: 'absolute', top: 0, right: 0 },
  removeIcon: { padding: SPACING.xs, borderRadius: RADIUS.card },
});
