import * as z from 'zod';
import { id, list, MAX_PAGE } from '../fields.js';

export const acknowledgeSchema = z.object({ ids: list('Exceptions', id, MAX_PAGE) });
