import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import type { ImageRequest } from '@/core/forms/unfinishedForm';
import type { ImageSource, ImportedImage } from '@/core/images/image';
import { getPhotoErrorMessage } from '@/locales/errorMessages';

import { useAction } from './useAction';
import { useObservable } from './useObservable';

interface ImagePickerOptions {
  /** Runs before the picker opens, and names the owner of the images. */
  prepareRequest: () => ImageRequest | Promise<ImageRequest>;
  onImported?: (images: ImportedImage[]) => void;
  onError: (message: string) => void;
}

export interface ImagePicker {
  /** Opens the photo library in place of the camera when camera access is denied. */
  pickImages: (source: ImageSource) => void;
  isImporting: boolean;
  /** True from a denied camera request until access is granted in the system settings. */
  isCameraDenied: boolean;
}

export function useImagePicker({
  prepareRequest,
  onImported,
  onError,
}: ImagePickerOptions): ImagePicker {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { photoSource } = dependencies;
  const { attachmentService } = useServices();
  const isForeground = useObservable(dependencies.isForeground);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  useEffect(() => {
    if (!isCameraDenied || !isForeground) return;
    void photoSource.getCameraPermission().then((permission) => {
      if (permission === 'granted') setIsCameraDenied(false);
    });
  }, [isCameraDenied, isForeground, photoSource]);

  async function selectPermittedSource(source: ImageSource): Promise<ImageSource> {
    if (source === 'library') return source;
    const isGranted = (await photoSource.requestCameraPermission()) === 'granted';
    setIsCameraDenied(!isGranted);
    return isGranted ? 'camera' : 'library';
  }

  const pickAction = useAction(async (source: ImageSource) => {
    try {
      const permittedSource = await selectPermittedSource(source);
      const { images, error } = await attachmentService.addImages(
        permittedSource,
        await prepareRequest(),
      );
      onImported?.(images);
      if (error) onError(getPhotoErrorMessage(t, error));
    } catch (error) {
      onError(getPhotoErrorMessage(t, error));
    }
  });

  return { pickImages: pickAction.run, isImporting: pickAction.isPending, isCameraDenied };
}
