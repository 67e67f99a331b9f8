import type { ImageKind, ImportedImage } from '@/core/images/image';

/** The screen of a form, and the records that it edits. */
export type FormTarget =
  | { screen: 'Capture' | 'PasteLink'; plotId: null; visitId: null }
  | { screen: 'PlotEdit'; plotId: string; visitId: null }
  | { screen: 'VisitEdit'; plotId: string; visitId: string | null };

/** A form that is neither saved nor discarded. It reopens at the next launch. */
export interface UnfinishedForm<Values = object> {
  id: string;
  target: FormTarget;
  values: Values;
  /** The images added in this form. It owns their files until it is saved. */
  images: ImportedImage[];
  /** The saved photos or deed scans that saving this form deletes. */
  removedImageIds: string[];
}

/** What the open camera or photo library was launched for. */
export type ImageRequest = { kind: ImageKind } & (
  { formId: string; plotId: null } | { formId: null; plotId: string }
);
