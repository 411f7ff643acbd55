import { createDatabase } from '../database/database';
import { createTaskQueue } from '../domain/taskQueue';

/** Returns the first argument of every service: the adapters and the queues. */
export function createServiceContext({ openDatabase, ...otherAdapters }) {
  return {
    ...otherAdapters,
    database: createDatabase(openDatabase),
    enqueueCalendarTask: createTaskQueue(),
    enqueueReminderTask: createTaskQueue(),
  };
}
