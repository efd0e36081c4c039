import type { TFunction } from 'i18next';

import type { TriangleConvention } from '@/domain/drawing/drawableOpening';
import type { Project } from '@/types/records';

/** What every document of a project needs besides its own content. */
export type DocumentContext = {
  t: TFunction;
  language: string;
  /** Whether the device's region writes 3,5 for 3.5, whatever the app's language. */
  hasDecimalComma: boolean;
  date: Date;
  companyName: string;
  clientName: string;
  project: Pick<Project, 'name' | 'site_address'>;
  trianglePointsTo: TriangleConvention;
};

export type PdfDocument = { html: string; fileName: string; marginMm: number };

export type CsvDocument = { text: string; fileName: string };

/** The title comes first, so that it survives when a long name is truncated. */
export function formatFileName(
  { project }: DocumentContext,
  title: string,
  extension: 'pdf' | 'csv',
): string {
  return `${title} - ${project.name}.${extension}`;
}
