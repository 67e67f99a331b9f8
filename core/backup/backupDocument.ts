import { z } from 'zod';

import { settingsSchema } from '@/core/settings/settings';

import { BackupError } from './BackupError';
import { diaryRecordsSchema } from './diaryRecords';
import { findIntegrityViolation } from './findIntegrityViolation';

export const DOCUMENT_PATH = 'diary.json';
const FORMAT_NAME = 'land-plot-diary';
const FORMAT_VERSION = 1;

/** The fields that every format version has. */
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

const backupDocumentSchema = headerSchema.extend({
  createdAt: z.iso.datetime(),
  appVersion: z.string(),
  settings: settingsSchema,
  records: diaryRecordsSchema.superRefine((records, context) => {
    const violation = findIntegrityViolation(records);
    if (violation) context.addIssue(violation);
  }),
});

export type BackupDocument = z.infer<typeof backupDocumentSchema>;

/** Validates with the schema that a restore uses, and throws instead of writing what it refuses. */
export function serialiseBackupDocument(
  content: Omit<BackupDocument, 'format' | 'version'>,
): string {
  const document = { format: FORMAT_NAME, version: FORMAT_VERSION, ...content };
  return JSON.stringify(backupDocumentSchema.parse(document));
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new BackupError('corrupt', `${DOCUMENT_PATH} is not valid JSON`, { cause: error });
  }
}

/** Drops unknown fields, so that none of them can become a column name. */
export function parseBackupDocument(json: string): BackupDocument {
  const value = parseJson(json);
  const header = headerSchema.safeParse(value);
  if (!header.success) throw new BackupError('notBackup', z.prettifyError(header.error));

  const { version } = header.data;
  if (version > FORMAT_VERSION) {
    throw new BackupError('newerVersion', `version must be <= ${FORMAT_VERSION}, got ${version}`);
  }

  const document = backupDocumentSchema.safeParse(value);
  if (!document.success) throw new BackupError('corrupt', z.prettifyError(document.error));
  return document.data;
}
