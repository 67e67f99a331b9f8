import type { SqlConnection } from '@/core/dependencies/sqlConnection';
import type { UnfinishedForm } from '@/core/forms/unfinishedForm';

import { selectColumn } from './statements';

export async function upsertForm(sql: SqlConnection, form: UnfinishedForm): Promise<void> {
  await sql.executeStatement(
    `INSERT INTO unfinishedForms (id, plotId, visitId, json) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET json = excluded.json`,
    [form.id, form.target.plotId, form.target.visitId, JSON.stringify(form)],
  );
}

/** A save calls this in its own transaction, so that a saved form never reopens. */
export async function deleteForm(sql: SqlConnection, formId: string): Promise<void> {
  await sql.executeStatement('DELETE FROM unfinishedForms WHERE id = ?', [formId]);
}

/** Oldest first. */
export async function listForms(sql: SqlConnection): Promise<UnfinishedForm[]> {
  const documents = await selectColumn<string>(
    sql,
    'SELECT json FROM unfinishedForms ORDER BY rowid',
  );
  return documents.map((json) => JSON.parse(json) as UnfinishedForm);
}
