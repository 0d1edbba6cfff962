import type { EventInput } from '@job-scouting/contract/events';
import { eventAt, publishEvent } from '../../server/src/testing/events';

/** Publishes a session that is three days ahead, unless `changes` say otherwise. */
export function hostEvent(host: Parameters<typeof publishEvent>[0], changes: Partial<EventInput> = {}) {
  return publishEvent(host, { ...eventAt(new Date().toISOString()), ...changes });
}
