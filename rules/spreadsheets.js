import * as z from 'zod';
import { contactSources } from './customers.js';

export const MAX_IMPORT_BYTES = 20 * 2 ** 20;
export const MAX_IMPORT_ROWS = 100_000;
export const MAX_EXPORTED_ORDERS = 50_000;

export const sheetTypes = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const exportOptions = z.object({
  format: z.enum(Object.keys(sheetTypes), 'sheet_format_unknown').default('xlsx'),
});

/** For a file whose headings are in the reader's language. */
export const translatedExportOptions = exportOptions.extend({
  language: z.enum(['en', 'vi']).default('en'),
});

export const importOptions = z.object({
  dryRun: z.boolean().default(false),
  // For rows that name none.
  source: z.enum(contactSources).default('phone_call'),
});
