import type { SqlConnection } from '@/core/dependencies/sqlConnection';
import type { ImageRequest } from '@/core/forms/unfinishedForm';

import { insertRow } from './statements';

export async function deleteImageRequest(sql: SqlConnection): Promise<void> {
  await sql.executeStatement('DELETE FROM imageRequests');
}

export async function setImageRequest(sql: SqlConnection, request: ImageRequest): Promise<void> {
  await deleteImageRequest(sql);
  await insertRow(sql, 'imageRequests', request);
}

export async function findImageRequest(sql: SqlConnection): Promise<ImageRequest | null> {
  const [request] = await sql.selectRows<ImageRequest>('SELECT * FROM imageRequests');
  return request ?? null;
}
