import { dequal } from 'dequal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import type { UnfinishedForm } from '@/core/forms/unfinishedForm';
import type { ImageKind, ImportedImage } from '@/core/images/image';
import { StorageFullError } from '@/core/storage/StorageFullError';
import { getSaveErrorMessage } from '@/locales/errorMessages';

import { useAction } from '../useAction';
import { type ImagePicker, useImagePicker } from '../useImagePicker';
import { type LeaveGuard, useLeaveGuard } from './useLeaveGuard';
import { type StoredFormOptions, useStoredForm } from './useStoredForm';

/**
 * Writes the form through a service that also deletes the stored form, then leaves the screen with
 * `replace` or `popTo`. The leave guard ignores `goBack` during a save.
 */
type SaveOperation<Values> = (form: UnfinishedForm<Values>) => Promise<void>;

interface DiaryFormOptions<Values> extends StoredFormOptions<Values> {
  imageKind?: ImageKind;
  /** By default, any difference from `initialValues` is a change. */
  isChanged?: (values: Values) => boolean;
}

/** The part of a form that does not depend on its values. */
export interface FormState extends Pick<UnfinishedForm, 'images' | 'removedImageIds'> {
  imageKind: ImageKind;
  imagePicker: ImagePicker;
  removeImage: (imageId: string) => void;
  isRestored: boolean;
  isSaving: boolean;
  errorMessage: string | null;
  leaveGuard: LeaveGuard;
}

export interface DiaryForm<Values> extends FormState {
  values: Values;
  setValues: (changes: Partial<Values>) => void;
  saveForm: (operation: SaveOperation<Values>) => void;
  /** Deletes the stored form and its images, after which the screen closes without asking. */
  discardForm: () => void;
}

/** The form stays usable from memory when it cannot be stored. Save reports the same failure. */
function ignoreStoreError(): void {}

/** A form that survives the end of the app, asks before it is left, and saves once. */
export function useDiaryForm<Values extends object>(
  options: DiaryFormOptions<Values>,
): DiaryForm<Values> {
  const { imageKind = 'photo', isChanged, restoredForm } = options;
  const { t } = useTranslation();
  const { systemActions } = useDependencies();
  const { formService } = useServices();
  const { form, updateForm, closeForm, isClosed } = useStoredForm(options);
  const [initialValues] = useState(options.initialValues);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function setValues(changes: Partial<Values>): void {
    updateForm(({ values }) => ({ values: { ...values, ...changes } })).catch(ignoreStoreError);
  }

  function appendImages(addedImages: ImportedImage[]): void {
    setErrorMessage(null);
    updateForm(({ images }) => ({ images: [...images, ...addedImages] })).catch(ignoreStoreError);
  }

  function removeImage(imageId: string): void {
    updateForm(({ images, removedImageIds }) =>
      images.some(({ id }) => id === imageId)
        ? { images: images.filter(({ id }) => id !== imageId) }
        : { removedImageIds: [...removedImageIds, imageId] },
    ).catch(ignoreStoreError);
  }

  function discardForm(): void {
    closeForm(formService.discardForm).catch(ignoreStoreError);
  }

  const imagePicker = useImagePicker({
    async prepareRequest() {
      // The request references the stored form, which an untouched form does not have yet.
      await updateForm(() => ({}));
      return { kind: imageKind, formId: form.id, plotId: null };
    },
    onImported: appendImages,
    onError: setErrorMessage,
  });

  const saveAction = useAction(async (operation: SaveOperation<Values>) => {
    try {
      await closeForm(operation);
      systemActions.triggerHaptic('success');
    } catch (error) {
      const isPhotoUnsaved = error instanceof StorageFullError && form.images.length > 0;
      setErrorMessage(
        isPhotoUnsaved ? t('errors.storageFullPhoto') : getSaveErrorMessage(t, error),
      );
    }
  });

  const hasChangedValues = isChanged?.(form.values) ?? !dequal(form.values, initialValues);
  const hasChangedImages = form.images.length > 0 || form.removedImageIds.length > 0;
  const hasChanges = hasChangedValues || hasChangedImages || imagePicker.isImporting;
  const leaveGuard = useLeaveGuard({ hasChanges, isClosed, onDiscard: discardForm });

  return {
    ...form,
    imageKind,
    isRestored: restoredForm !== undefined,
    isSaving: saveAction.isPending,
    errorMessage,
    imagePicker,
    leaveGuard,
    setValues,
    removeImage,
    saveForm: saveAction.run,
    discardForm,
  };
}
