import { z } from 'zod';
import { DELIVERY_STATES, KEY_ACCESS } from '../../domain/integrations/schemas.js';

const text = z.string();
const time = z.iso.datetime();

export const apiKey = z
  .object({
    id: text,
    name: text,
    access: z.enum(KEY_ACCESS),
    createdAt: time,
    createdByName: text,
    lastUsedAt: time.nullable(),
  })
  .meta({ id: 'ApiKey' });
export const newApiKey = apiKey.extend({ key: text });

export const webhook = z
  .object({ id: text, url: text, events: z.array(text).nullable(), withLink: z.boolean(), createdAt: time })
  .meta({ id: 'Webhook' });
export const newWebhook = webhook.extend({ secret: text });
export const listedWebhook = webhook.extend({ waiting: z.int(), failed: z.int() });

export const delivery = z
  .object({
    id: text,
    type: text,
    taskId: text.nullable(),
    taskTitle: text.nullable(),
    state: z.enum(DELIVERY_STATES),
    tries: z.int(),
    status: z.int().nullable(),
    problem: text.nullable(),
    createdAt: time,
    triedAt: time.nullable(),
    nextTryAt: time.nullable(),
  })
  .meta({ id: 'Delivery' });
