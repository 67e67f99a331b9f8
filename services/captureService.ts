import type { LocationFix } from '@/core/dependencies/locationService';
import type { ImportedImage } from '@/core/images/image';
import { createPlot, type PlotLocation } from '@/core/plots/plot';
import * as formRepository from '@/database/formRepository';
import * as plotRepository from '@/database/plotRepository';

import type { ServiceContext } from './serviceContext';
import { recordVisit } from './visitService';

interface Capture {
  formId: string;
  /** The saved plot that gets the visit. Null creates a plot. */
  existingPlotId: string | null;
  visitedAt: string;
  location: PlotLocation | null;
  currency: string;
  rating: number | null;
  photos: ImportedImage[];
}

export interface CaptureService {
  /** Returns the ID of the plot. */
  saveCapture: (capture: Capture) => Promise<string>;
  /** Stores a fix that arrived after Save, unless the user has set the pin since. */
  attachLateFix: (plotId: string, fix: LocationFix) => Promise<void>;
}

export function createCaptureService({ database, generateId }: ServiceContext): CaptureService {
  return {
    saveCapture: ({ formId, existingPlotId, visitedAt, location, currency, rating, photos }) =>
      database.runTransaction(async (sql) => {
        const plotId = existingPlotId ?? generateId();
        const createdAt = new Date().toISOString();
        const visit = {
          id: generateId(),
          plotId,
          visitedAt,
          rating,
          weather: null,
          weatherNote: null,
          thoughts: null,
          createdAt,
        };

        await formRepository.deleteForm(sql, formId);
        if (existingPlotId === null) {
          const plot = createPlot({
            id: plotId,
            status: 'active',
            currency,
            createdAt,
            ...location,
          });
          await plotRepository.insertPlot(sql, plot);
        }
        await recordVisit(sql, visit, photos);
        return plotId;
      }),

    attachLateFix: (plotId, { lat, lng, accuracyM }) =>
      database.runTransaction(async (sql) => {
        const plot = await plotRepository.findPlot(sql, plotId);
        const hasManualPin = plot !== null && plot.lat !== null && plot.accuracyM === null;
        if (!hasManualPin) await plotRepository.updatePlot(sql, plotId, { lat, lng, accuracyM });
      }),
  };
}
