import * as z from 'zod';
import { record } from './fields.js';

const frame = record({ type: z.string(), cursor: z.int(), data: z.unknown() });

export const eventPageSchema = record({ items: z.array(frame), nextCursor: z.int().nullable() });

export const latestCursorSchema = record({ cursor: z.int() });
