import type { UnfinishedForm } from '@/core/forms/unfinishedForm';
import type { ImageFile } from '@/core/images/image';
import * as formRepository from '@/database/formRepository';

import { runDeletingTransaction } from './runDeletingTransaction';
import type { ServiceContext } from './serviceContext';

export interface FormService {
  listUnfinishedForms: () => Promise<UnfinishedForm[]>;
  /** Stores `form`, then deletes the files of the images that were just removed from it. */
  storeForm: (form: UnfinishedForm, removedImages?: ImageFile[]) => Promise<void>;
  /** Deletes the stored form and the files of its images. */
  discardForm: (form: UnfinishedForm) => Promise<void>;
}

export function createFormService(context: ServiceContext): FormService {
  let latestForm: UnfinishedForm | null = null;

  return {
    listUnfinishedForms: () => context.database.runQuery(formRepository.listForms),

    storeForm(form, removedImages = []) {
      latestForm = form;
      return runDeletingTransaction(context, async (sql) => {
        // Typing can outpace the write queue, so each write stores the newest state.
        await formRepository.upsertForm(sql, latestForm?.id === form.id ? latestForm : form);
        return removedImages.map((image) => image.filePath);
      });
    },

    discardForm: (form) =>
      runDeletingTransaction(context, async (sql) => {
        await formRepository.deleteForm(sql, form.id);
        return form.images.map((image) => image.filePath);
      }),
  };
}
