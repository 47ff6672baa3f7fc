import * as z from 'zod';
import { id, record, version } from './fields.js';

export const labelSchema = record({ id, name: z.string(), tone: z.string(), version }, 'Label');
