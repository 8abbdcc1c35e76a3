import sql from 'sql-template-tag';

const LINKS = ['vessel', 'loadPort', 'dischargePort', 'destPort'];

/** History keeps a port or a vessel by name. Where one gives way to its namesake, each gets its code as well. */
export async function withNamesakesApart({ db }, before, after) {
  const states = { before: before && { ...before }, after: { ...after } };
  const isNamesake = (link) =>
    before && before[`${link}Id`] !== after[`${link}Id`] && before[`${link}Name`] === after[`${link}Name`];
  for (const link of LINKS.filter(isNamesake)) {
    for (const state of Object.values(states)) {
      const id = state[`${link}Id`];
      const { code } = await db.row(
        sql`select locode as code from ports where id = ${id} union all select imo from vessels where id = ${id}`,
      );
      state[`${link}Name`] += ` (${code})`;
    }
  }
  return states;
}
