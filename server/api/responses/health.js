import * as z from 'zod';
import { record } from './fields.js';

export const healthSchema = record({ status: z.literal('ok') });
