import { TEST_TYPE, webhookTypeOf } from '../../../domain/integrations/schemas';
import { describeEvent, EVENT_TYPES } from '../../../domain/tasks/events';

export const EVENT_OPTIONS = EVENT_TYPES.map((type) => ({
  value: webhookTypeOf(type),
  label: describeEvent({ type }),
}));

const LABELS = new Map([[TEST_TYPE, 'Test'], ...EVENT_OPTIONS.map(({ value, label }) => [value, label])]);

export const typeWords = (type) => LABELS.get(type) ?? type;

export const eventsWords = ({ events }) => events?.map(typeWords).join(', ') ?? 'Every event';
