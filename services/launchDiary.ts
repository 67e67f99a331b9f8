import type { ServiceDependencies } from '@/core/dependencies/serviceDependencies';
import type { UnfinishedForm } from '@/core/forms/unfinishedForm';

import { createServices, type Services } from './createServices';

export interface Launch {
  services: Services;
  unfinishedForms: UnfinishedForm[];
  /** Why a photo taken just before the system ended the app could not be kept, or null. */
  imageRecoveryError: unknown;
}

/** Everything that precedes the first screen. It makes no network request and scans no directory. */
export async function launchDiary(dependencies: ServiceDependencies): Promise<Launch> {
  const services = await createServices(dependencies);
  const recovery = await services.attachmentService
    .recoverPendingImages()
    .catch((error: unknown) => ({ error }));
  const unfinishedForms = await services.formService.listUnfinishedForms();
  return { services, unfinishedForms, imageRecoveryError: recovery.error };
}
