import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AddImageTile } from '@/components/images/AddImageTile';
import { ImageButton } from '@/components/images/ImageButton';
import { StoredImage } from '@/components/images/StoredImage';
import { CameraPermissionBanner } from '@/components/PermissionBanners';
import { RADIUS, SPACING } from '@/constants/layout';
import type { ImageFile } from '@/core/images/image';
import type { PlotDetail } from '@/core/plots/plot';

import { PlotImageOverlay } from './PlotImageOverlay';
import { usePlotImages } from '../hooks/usePlotImages';

export const PHOTO_STRIP_HEIGHT = 190;
const PHOTO_WIDTH = 284;
const ADD_TILE_WIDTH = 96;

interface PhotoStripProps {
  plot: PlotDetail;
}

export function PhotoStrip({ plot }: PhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const photos = usePlotImages(plot, 'photo');
  const [firstPhoto] = photos.images;

  function renderPhoto({ filePath }: ImageFile, imageIndex: number): ReactElement {
    return (
      <ImageButton
        filePath={filePath}
        label={t('images.photo.name', { number: imageIndex + 1 })}
        onPress={() => photos.setOverlay({ name: 'viewer', imageIndex })}
        style={styles.tile}
      />
    );
  }

  const addTile = (
    <AddImageTile
      label={t('images.photo.add')}
      isBusy={photos.isImporting}
      onPress={() => photos.setOverlay({ name: 'sourceMenu' })}
      style={[styles.tile, styles.addTile]}
    />
  );

  return (
    <>
      {photos.isCameraDenied && <CameraPermissionBanner />}
      {photos.images.length <= 1 ? (
        <View style={styles.strip}>
          <View style={styles.wideTile}>
            {firstPhoto ? (
              renderPhoto(firstPhoto, 0)
            ) : (
              <StoredImage filePath={null} hasPlaceholderCaption style={styles.tile} />
            )}
          </View>
          {addTile}
        </View>
      ) : (
        <FlatList
          horizontal
          data={photos.images}
          renderItem={({ item, index }) => (
            <View style={styles.photo}>{renderPhoto(item, index)}</View>
          )}
          ListFooterComponent={addTile}
          initialNumToRender={4}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        />
      )}
      <PlotImageOverlay plotImages={photos} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  tile: { minHeight: PHOTO_STRIP_HEIGHT, borderRadius: RADIUS.card },
  photo: { width: PHOTO_WIDTH },
  wideTile: { flex: 1 },
  addTile: { width: ADD_TILE_WIDTH },
});
