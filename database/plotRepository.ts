import type { SqlConnection, SqlValue } from '@/core/dependencies/sqlConnection';
import type { AreaEntry, Plot, PlotChanges, PlotSummary } from '@/core/plots/plot';
import type { SearchDocument } from '@/core/plots/searchPlots';

import { insertRow, selectColumn, updateRow } from './statements';

type PlotRow = Omit<Plot, 'areaEntry'> & { areaEntry: string | null };

/** The select list of a `PlotSummary`, for any query that has the table `plots`. */
export const PLOT_SUMMARY_COLUMNS = `
  plots.id, plots.status, plots.name, plots.lat, plots.lng,
  plots.areaSqM, plots.price, plots.currency, plots.createdAt,
  (SELECT round(sum(rating) * 10.0 / count(rating)) / 10 FROM visits WHERE plotId = plots.id)
    AS averageRating,
  (SELECT count(*) FROM visits WHERE plotId = plots.id) AS visitCount,
  (SELECT filePath FROM photos WHERE plotId = plots.id ORDER BY rowid LIMIT 1) AS thumbnailPath`;

function serialisePlot({ areaEntry, ...columns }: Partial<Plot>): Record<string, SqlValue> {
  if (areaEntry === undefined) return columns;
  return { ...columns, areaEntry: areaEntry === null ? null : JSON.stringify(areaEntry) };
}

function parsePlotRow({ areaEntry, ...columns }: PlotRow): Plot {
  return {
    ...columns,
    areaEntry: areaEntry === null ? null : (JSON.parse(areaEntry) as AreaEntry),
  };
}

export function insertPlot(sql: SqlConnection, plot: Plot): Promise<void> {
  return insertRow(sql, 'plots', serialisePlot(plot));
}

/** Also sets `updatedAt`. Does nothing when the plot has been deleted. */
export function updatePlot(
  sql: SqlConnection,
  plotId: string,
  changes: PlotChanges,
): Promise<void> {
  const updatedAt = new Date().toISOString();
  return updateRow(sql, 'plots', plotId, serialisePlot({ ...changes, updatedAt }));
}

export async function deletePlot(sql: SqlConnection, plotId: string): Promise<void> {
  await sql.executeStatement('DELETE FROM plots WHERE id = ?', [plotId]);
}

export async function findPlot(sql: SqlConnection, plotId: string): Promise<Plot | null> {
  const [row] = await sql.selectRows<PlotRow>('SELECT * FROM plots WHERE id = ?', [plotId]);
  return row ? parsePlotRow(row) : null;
}

export async function listAllPlots(sql: SqlConnection): Promise<Plot[]> {
  const rows = await sql.selectRows<PlotRow>('SELECT * FROM plots ORDER BY rowid');
  return rows.map(parsePlotRow);
}

export async function findPlotSummary(
  sql: SqlConnection,
  plotId: string,
): Promise<PlotSummary | null> {
  const [summary] = await sql.selectRows<PlotSummary>(
    `SELECT ${PLOT_SUMMARY_COLUMNS} FROM plots WHERE id = ?`,
    [plotId],
  );
  return summary ?? null;
}

/** Newest first. */
export function listPlotSummaries(sql: SqlConnection): Promise<PlotSummary[]> {
  return sql.selectRows(
    `SELECT ${PLOT_SUMMARY_COLUMNS} FROM plots ORDER BY createdAt DESC, rowid DESC`,
  );
}

/** Lists the plots whose link awaits resolution, newest first. */
export function listPendingPlotIds(sql: SqlConnection): Promise<string[]> {
  return selectColumn(sql, "SELECT id FROM plots WHERE linkStatus = 'pending' ORDER BY rowid DESC");
}

/** A phone number is listed without its spaces, so that it matches however the query groups it. */
export function listSearchDocuments(sql: SqlConnection): Promise<SearchDocument[]> {
  return sql.selectRows(`
    SELECT id AS plotId, concat_ws(
      ' ', name, placeLabel, notes, soilNote, contactName, replace(contactPhone, ' ', ''),
      (SELECT group_concat(thoughts, ' ') FROM visits WHERE visits.plotId = plots.id)
    ) AS text
    FROM plots`);
}
