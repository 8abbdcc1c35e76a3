import sql from 'sql-template-tag';

const asRole = (role, databaseRole) => (now) => ({
  role,
  statement: sql`select set_config('role', ${databaseRole}, true), set_config('outturn.now', ${now}, true)`,
});

/** For finding out who is calling, and for those who have not signed in. */
export const asGate = asRole('gate', 'outturn_gate');

/** For the server's own work, which no request reaches: jobs and live delivery. */
export const asServer = asRole('server', 'none');

const asFeed = asRole('feed', 'outturn_feed');

export const asCaller = (user, now) =>
  user.role === 'feed'
    ? asFeed(now)
    : { role: user.role ?? 'user', statement: sql`select enter(${user.signInId}, ${user.stamp}, ${now})` };
