import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { ImageFile } from '@/core/images/image';
import type { FormState } from '@/hooks/forms/useDiaryForm';

import { Section } from '../Section';
import { AddImageTile } from './AddImageTile';
import { FullScreenImages } from './FullScreenImages';
import { ImageButton } from './ImageButton';
import { RemoveImageButton } from './RemoveImageButton';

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
            <RemoveImageButton
              kind={imageKind}
              imageIndex={index}
              onRemove={() => form.removeImage(image.id)}
            />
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
});
