import type { Coordinates } from '@/core/geo/coordinates';
import type { ImportedImage } from '@/core/images/image';
import {
  getPinChanges,
  type PlotChanges,
  type PlotDetail,
  type PlotSummary,
} from '@/core/plots/plot';
import { buildSearchIndex, type SearchIndex } from '@/core/plots/searchPlots';
import * as deedScanRepository from '@/database/deedScanRepository';
import * as fileReferenceRepository from '@/database/fileReferenceRepository';
import * as formRepository from '@/database/formRepository';
import * as photoRepository from '@/database/photoRepository';
import * as plotRepository from '@/database/plotRepository';
import * as visitRepository from '@/database/visitRepository';

import { runDeletingTransaction } from './runDeletingTransaction';
import type { ServiceContext } from './serviceContext';

interface PlotEdit {
  formId: string;
  plotId: string;
  changes: PlotChanges;
  addedDeedScans: ImportedImage[];
  removedDeedScanIds: string[];
}

export interface PlotService {
  listPlots: () => Promise<PlotSummary[]>;
  loadSearchIndex: () => Promise<SearchIndex>;
  /** Returns null when the plot has been deleted. */
  getPlotDetail: (plotId: string) => Promise<PlotDetail | null>;
  savePlotEdit: (edit: PlotEdit) => Promise<void>;
  setPin: (plotId: string, pin: Coordinates) => Promise<void>;
  archivePlot: (plotId: string) => Promise<void>;
  /** A plot without a visit becomes a draft, any other plot active. */
  unarchivePlot: (plotId: string) => Promise<void>;
  /** Deletes the plot and its files. Its visits, photos, deed scans and plan stops cascade. */
  deletePlot: (plotId: string) => Promise<void>;
}

export function createPlotService(context: ServiceContext): PlotService {
  const { database } = context;

  function updatePlot(plotId: string, changes: PlotChanges): Promise<void> {
    return database.runTransaction((sql) => plotRepository.updatePlot(sql, plotId, changes));
  }

  return {
    listPlots: () => database.runQuery(plotRepository.listPlotSummaries),

    loadSearchIndex: async () =>
      buildSearchIndex(await database.runQuery(plotRepository.listSearchDocuments)),

    getPlotDetail: (plotId) =>
      database.runQuery(async (sql) => {
        const plot = await plotRepository.findPlot(sql, plotId);
        const summary = await plotRepository.findPlotSummary(sql, plotId);
        if (!plot || !summary) return null;
        return {
          ...plot,
          ...summary,
          visits: await visitRepository.listPlotVisits(sql, plotId),
          photos: await photoRepository.listPlotPhotos(sql, plotId),
          deedScans: await deedScanRepository.listPlotDeedScans(sql, plotId),
        };
      }),

    savePlotEdit: ({ formId, plotId, changes, addedDeedScans, removedDeedScanIds }) =>
      runDeletingTransaction(context, async (sql) => {
        await formRepository.deleteForm(sql, formId);
        await plotRepository.updatePlot(sql, plotId, changes);
        await deedScanRepository.appendDeedScans(sql, plotId, addedDeedScans);
        return deedScanRepository.deleteDeedScans(sql, plotId, removedDeedScanIds);
      }),

    setPin: (plotId, pin) => updatePlot(plotId, getPinChanges(pin)),

    archivePlot: (plotId) => updatePlot(plotId, { status: 'archived' }),

    unarchivePlot: (plotId) =>
      database.runTransaction(async (sql) => {
        const visits = await visitRepository.listPlotVisits(sql, plotId);
        const status = visits.length > 0 ? 'active' : 'draft';
        await plotRepository.updatePlot(sql, plotId, { status });
      }),

    deletePlot: (plotId) =>
      runDeletingTransaction(context, async (sql) => {
        const filePaths = await fileReferenceRepository.listPlotFilePaths(sql, plotId);
        await plotRepository.deletePlot(sql, plotId);
        return filePaths;
      }),
  };
}
