// Admin, ops and the two users of the company whose tanks they are.
const CRITICAL_RECIPIENTS = 4;

/** Everything in the database that departs from what the clients were told. Each list should be empty. */
export async function audit(w, acknowledged) {
  const difference = (stored, ids) =>
    w.sql(
      `((${stored}) except all select unnest($1::uuid[])) union all (select unnest($1::uuid[]) except all (${stored}))`,
      [ids],
    );

  const [{ crossings, critical, waiting }] = await w.sql(`
    select
      (select count(*)::int from (select net, sum(net) over (partition by tank_id order by seq) as level from movements) m
        where level >= 95000 and level - net < 95000) as crossings,
      (select count(*)::int from alerts where rule = 'tankNearlyFull') as critical,
      (select coalesce(sum(case task_identifier when 'addressAlert' then ${CRITICAL_RECIPIENTS} when 'mailAlert' then 1 end), 0)::int
        from graphile_worker.jobs) as waiting`);
  const mailed = w.mailbox.messages.filter(({ subject }) => subject.startsWith('Critical')).length;

  return {
    movements: await difference('select id from movements where qty <> 80000', acknowledged.movements),
    payments: await difference('select id from payments', acknowledged.payments),
    cargoes: await difference('select id from cargoes', acknowledged.cargoes),
    cancellationAlerts: await difference(
      "select target_id from alerts where rule = 'cargoCancelled'",
      acknowledged.cancellations,
    ),
    tankAlerts: crossings === critical ? [] : [{ crossings, critical }],
    mail: mailed + waiting >= critical * CRITICAL_RECIPIENTS ? [] : [{ mailed, waiting, critical }],
    balances: await w.sql('select * from ledger_mismatches'),
  };
}
