import { z } from 'zod';
import { text } from '../fields.js';

export const MAX_MAP_BYTES = 2e9;
/** An upload goes in parts of this size, well under the 15 MB that the documented proxy lets through. */
export const MAP_PART_BYTES = 4 * 1024 * 1024;

export const MAP_TOO_LARGE = 'The file is over 2 GB. Download a smaller region.';
export const MAP_EMPTY = 'The file is empty. Download it again.';

export const mapUploadSchema = z.object({
  name: text('The file’s name', 1, 255),
  size: z.int('The size must be a number of bytes.').min(1, MAP_EMPTY),
});
