import { type FinalLinkResult, getLinkFields } from '@/core/links/linkState';
import { parseMapLink } from '@/core/links/parseMapLink';
import type { DraftFields } from '@/core/links/pasteLinkForm';
import { createPlot } from '@/core/plots/plot';
import * as formRepository from '@/database/formRepository';
import * as plotRepository from '@/database/plotRepository';

import type { ServiceContext } from './serviceContext';

export interface LinkService {
  /** Concurrent calls for one `url` share a request. A rejection is retryable. */
  resolveShortLink: (url: string) => Promise<FinalLinkResult>;
  /** Returns the ID of the plot. Makes no request. */
  saveDraft: (formId: string, fields: DraftFields) => Promise<string>;
  /** Changes the plot's `linkStatus` from `needsConsent` to `pending`. */
  grantConsent: (plotId: string) => Promise<void>;
  listPendingPlotIds: () => Promise<string[]>;
  /** Does nothing offline or unless the link is pending. After a rejection it is still pending. */
  resolvePendingLink: (plotId: string) => Promise<void>;
}

export function createLinkService(context: ServiceContext): LinkService {
  const { database, generateId, isOnline, linkResolver } = context;
  const requestsByUrl = new Map<string, Promise<string>>();

  async function resolveShortLink(url: string): Promise<FinalLinkResult> {
    const request =
      requestsByUrl.get(url) ?? linkResolver.resolve(url).finally(() => requestsByUrl.delete(url));
    requestsByUrl.set(url, request);
    const result = parseMapLink(await request);
    return result.kind === 'shortLink' ? { kind: 'unparseable' } : result;
  }

  function storeLinkResult(plotId: string, result: FinalLinkResult): Promise<void> {
    return database.runTransaction(async (sql) => {
      // During the request, the user can name, delete or pin the plot. A pin clears `linkStatus`.
      const plot = await plotRepository.findPlot(sql, plotId);
      if (plot?.linkStatus !== 'pending') return;
      await plotRepository.updatePlot(sql, plotId, {
        ...getLinkFields(result),
        name: plot.name ?? result.label ?? null,
      });
    });
  }

  return {
    resolveShortLink,

    saveDraft: (formId, fields) =>
      database.runTransaction(async (sql) => {
        const createdAt = new Date().toISOString();
        const plot = createPlot({ ...fields, id: generateId(), status: 'draft', createdAt });
        await formRepository.deleteForm(sql, formId);
        await plotRepository.insertPlot(sql, plot);
        return plot.id;
      }),

    grantConsent: (plotId) =>
      database.runTransaction(async (sql) => {
        const plot = await plotRepository.findPlot(sql, plotId);
        if (plot?.linkStatus !== 'needsConsent') return;
        await plotRepository.updatePlot(sql, plotId, { linkStatus: 'pending' });
      }),

    listPendingPlotIds: () => database.runQuery(plotRepository.listPendingPlotIds),

    async resolvePendingLink(plotId) {
      if (!isOnline.getValue()) return;
      const plot = await database.runQuery((sql) => plotRepository.findPlot(sql, plotId));
      if (plot?.linkStatus !== 'pending') return;

      const link = parseMapLink(plot.sourceLink ?? '');
      const result = link.kind === 'shortLink' ? await resolveShortLink(link.url) : link;
      await storeLinkResult(plotId, result);
    },
  };
}
