import * as z from 'zod';
import { choice, flag, list, pageQuery, text } from '../fields.js';
import { EVENT_TYPES } from '../tasks/events.js';

export const KEY_ACCESS = ['read', 'write'];
export const DELIVERY_STATES = ['waiting', 'delivered', 'failed'];
export const TEST_TYPE = 'webhook.test';

export const webhookTypeOf = (eventType) => `task.${eventType}`;

export const apiKeySchema = z.object({ name: text('Name', 1, 60), access: choice('Access', KEY_ACCESS) });

const URL_SENTENCE = 'Enter the whole address, starting with https://.';

export const webhookSchema = z.object({
  url: text('The address', 1, 2000).pipe(z.url({ protocol: /^https?$/, error: URL_SENTENCE })),
  events: list('Events', choice('An event', EVENT_TYPES.map(webhookTypeOf)), 100)
    .min(1, 'Choose at least one event.')
    .nullish(),
  withLink: flag('With link').optional(),
});
export const webhookChangeSchema = webhookSchema.partial();

export const deliveriesQuery = pageQuery.extend({ state: choice('The state', DELIVERY_STATES).optional() });
