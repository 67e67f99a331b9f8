import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteImageDialog } from '@/components/images/DeleteImageDialog';
import { FullScreenImages } from '@/components/images/FullScreenImages';
import { ActionSheet } from '@/components/overlays/ActionSheet';

import type { PlotImages } from '../hooks/usePlotImages';

interface PlotImageOverlayProps {
  plotImages: PlotImages;
}

export function PlotImageOverlay({ plotImages }: PlotImageOverlayProps): ReactElement | null {
  const { t } = useTranslation();
  const { kind, images, overlay, setOverlay, pickImages, deleteImage } = plotImages;

  function handleClose(): void {
    setOverlay(null);
  }

  switch (overlay?.name) {
    case undefined:
      return null;
    case 'sourceMenu':
      return (
        <ActionSheet
          title={t(`images.${kind}.add`)}
          actions={[
            {
              icon: 'camera-outline',
              label: t('photos.take'),
              onPress: () => pickImages('camera'),
            },
            {
              icon: 'image-multiple-outline',
              label: t('photos.fromLibrary'),
              onPress: () => pickImages('library'),
            },
          ]}
          onClose={handleClose}
        />
      );
    case 'viewer':
      return (
        <FullScreenImages
          images={images}
          initialIndex={overlay.imageIndex}
          onClose={handleClose}
          onDelete={(imageIndex) => setOverlay({ name: 'deleteDialog', imageIndex })}
        />
      );
    case 'deleteDialog':
      return (
        <DeleteImageDialog
          kind={kind}
          imageIndex={overlay.imageIndex}
          onConfirm={() => deleteImage(overlay.imageIndex)}
          onClose={handleClose}
        />
      );
  }
}
