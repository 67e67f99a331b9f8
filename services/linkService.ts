import type { ServiceContext } from './serviceContext';

export type LinkService = Pick<ServiceContext, 'generateId'>;

export function createLinkService({ generateId }: ServiceContext): LinkService {
  return { generateId };
}
