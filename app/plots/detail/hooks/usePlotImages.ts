import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useShowSnackbar } from '@/context/SnackbarContext';
import type { ImageFile, ImageKind } from '@/core/images/image';
import type { PlotDetail } from '@/core/plots/plot';
import { useAction } from '@/hooks/useAction';
import { type ImagePicker, useImagePicker } from '@/hooks/useImagePicker';

type ImageOverlay =
  { name: 'sourceMenu' } | { name: 'viewer' | 'deleteDialog'; imageIndex: number };

export interface PlotImages extends ImagePicker {
  kind: ImageKind;
  images: ImageFile[];
  /** What `PlotImageOverlay` shows. */
  overlay: ImageOverlay | null;
  setOverlay: (overlay: ImageOverlay | null) => void;
  deleteImage: (imageIndex: number) => void;
}

/** Views, adds and deletes the saved photos or deed scans of a plot. */
export function usePlotImages(plot: PlotDetail, kind: ImageKind): PlotImages {
  const { attachmentService } = useServices();
  const showSnackbar = useShowSnackbar();
  const [overlay, setOverlay] = useState<ImageOverlay | null>(null);
  const images = kind === 'photo' ? plot.photos : plot.deedScans;

  const imagePicker = useImagePicker({
    prepareRequest: () => ({ kind, formId: null, plotId: plot.id }),
    onError: showSnackbar,
  });
  const deleteAction = useAction(async (imageIndex: number) => {
    const image = images[imageIndex];
    if (image) await attachmentService.deleteImage(plot.id, kind, image.id);
  });

  return { ...imagePicker, kind, images, overlay, setOverlay, deleteImage: deleteAction.run };
}
