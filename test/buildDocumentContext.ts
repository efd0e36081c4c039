import type { DocumentContext } from '@/documents/documentContext';
import { createI18n } from '@/locales/i18n';

export function buildDocumentContext(overrides: Partial<DocumentContext> = {}): DocumentContext {
  return {
    t: createI18n('en').t,
    language: 'en',
    hasDecimalComma: false,
    date: new Date(2027, 0, 4),
    companyName: 'Northside Windows',
    clientName: 'Harbour Hotel',
    project: { name: 'Ground floor', site_address: '12 Quay Street' },
    trianglePointsTo: 'handle',
    ...overrides,
  };
}
