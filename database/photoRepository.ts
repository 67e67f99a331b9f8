import type { SqlConnection } from '@/core/dependencies/sqlConnection';
import type { ImportedImage, Photo } from '@/core/images/image';

import { insertRow, selectColumn } from './statements';

// The owner is stored as two foreign keys, so that deleting a plot or a visit cascades.
const PHOTO_COLUMNS = `
  id, plotId, filePath, width, height, takenAt, lat, lng,
  iif(visitId IS NULL, 'plot', 'visit') AS ownerType,
  coalesce(visitId, plotId) AS ownerId`;

export function insertPhoto(sql: SqlConnection, photo: Photo): Promise<void> {
  const { ownerType, ownerId, ...columns } = photo;
  return insertRow(sql, 'photos', { ...columns, visitId: ownerType === 'visit' ? ownerId : null });
}

export async function appendPhotos(
  sql: SqlConnection,
  owner: Pick<Photo, 'plotId' | 'ownerType' | 'ownerId'>,
  images: ImportedImage[],
): Promise<void> {
  for (const image of images) await insertPhoto(sql, { ...image, ...owner });
}

/** Returns the file paths of the deleted rows. */
export function deletePhotos(sql: SqlConnection, photoIds: string[]): Promise<string[]> {
  return selectColumn(
    sql,
    'DELETE FROM photos WHERE id IN (SELECT value FROM json_each(?)) RETURNING filePath',
    [JSON.stringify(photoIds)],
  );
}

/** Lists the plot's own photos and those of its visits, in the order they were added. */
export function listPlotPhotos(sql: SqlConnection, plotId: string): Promise<Photo[]> {
  return sql.selectRows(`SELECT ${PHOTO_COLUMNS} FROM photos WHERE plotId = ? ORDER BY rowid`, [
    plotId,
  ]);
}

export function listAllPhotos(sql: SqlConnection): Promise<Photo[]> {
  return sql.selectRows(`SELECT ${PHOTO_COLUMNS} FROM photos ORDER BY rowid`);
}
