import { useRef, useState } from 'react';
import type { ZodType } from 'zod';

import { useDependencies } from '@/context/DependenciesContext';
import { useServices } from '@/context/ServicesContext';
import { restoreFormValues } from '@/core/forms/restoreFormValues';
import type { FormTarget, UnfinishedForm } from '@/core/forms/unfinishedForm';

export interface StoredFormOptions<Values> {
  target: FormTarget;
  /** Validates the values of `restoredForm`. */
  schema: ZodType<Values>;
  initialValues: Values;
  restoredForm?: UnfinishedForm;
}

interface StoredForm<Values> {
  form: UnfinishedForm<Values>;
  /** Renders the result of `getChanges` at once, and resolves when it is stored. */
  updateForm: (
    getChanges: (form: UnfinishedForm<Values>) => Partial<UnfinishedForm<Values>>,
  ) => Promise<void>;
  /** Runs the save or discard `operation` once. Unless it fails, later updates are ignored. */
  closeForm: (operation: (form: UnfinishedForm<Values>) => Promise<void>) => Promise<void>;
  isClosed: () => boolean;
}

/** Form state that is written to the database on every change, so it survives the end of the app. */
export function useStoredForm<Values extends object>(
  options: StoredFormOptions<Values>,
): StoredForm<Values> {
  const { target, schema, initialValues, restoredForm } = options;
  const { generateId } = useDependencies();
  const { formService } = useServices();
  const [form, setForm] = useState((): UnfinishedForm<Values> => {
    if (!restoredForm)
      return { id: generateId(), target, values: initialValues, images: [], removedImageIds: [] };
    const values = restoreFormValues(schema, initialValues, restoredForm.values);
    return { ...restoredForm, values };
  });
  const latestFormRef = useRef(form);
  const isClosedRef = useRef(false);

  return {
    form,
    async updateForm(getChanges) {
      if (isClosedRef.current) return;
      const previousForm = latestFormRef.current;
      const nextForm = { ...previousForm, ...getChanges(previousForm) };
      const removedImages = previousForm.images.filter((image) => !nextForm.images.includes(image));
      latestFormRef.current = nextForm;
      setForm(nextForm);
      await formService.storeForm(nextForm, removedImages);
    },
    async closeForm(operation) {
      if (isClosedRef.current) return;
      isClosedRef.current = true;
      try {
        await operation(latestFormRef.current);
      } catch (error) {
        isClosedRef.current = false;
        throw error;
      }
    },
    isClosed: () => isClosedRef.current,
  };
}
