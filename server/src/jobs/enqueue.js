import sql from 'sql-template-tag';

/** Queues a task in the caller's transaction. It is retried, at growing intervals, up to `attempts` times. */
export const enqueue = (call, task, payload, attempts = 25) =>
  call.db.later(sql`select enqueue(${task}, ${JSON.stringify(payload)}, ${attempts})`);
