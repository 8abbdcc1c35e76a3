import fc from 'fast-check';
import { expect, it } from 'vitest';
import { useServer } from '../../dev/harness/suite.js';

const w = useServer();

it('follows a cargo through a ledger longer than one stretch of it', async () => {
  const [tank, cargo] = [await w.make.tank({ balance: 100 }), await w.make.cargo()];
  const { id } = await w.ops.post(`/tanks/${tank.id}/movements`, {
    direction: 'in',
    qty: 1000,
    cargoId: cargo.id,
  });
  await w.sql(
    `insert into movements (tank_id, company_id, product, unit, kind, direction, qty, at, actor_id, actor_name)
    select tank_id, company_id, product, unit, kind, 'out', 0.7, at, actor_id, actor_name
    from movements, generate_series(1, 900) where id = $1`,
    [id],
  );
  expect(await w.viewerA.items(`/cargoes/${cargo.id}/tanks`)).toMatchObject([{ heldQty: 470 }]);
});

// The models count in whole thousandths and cents, and share no code with the rules.
const CAPACITY = 1_000_000;
const TOTAL = 100_000;
const RUNS = { seed: 70_000_000, numRuns: 10 };
const steps = (fields) =>
  fc.array(fc.record({ ...fields, retried: fc.boolean(), undoes: fc.option(fc.nat(), { freq: 2 }) }), {
    minLength: 20,
    maxLength: 30,
  });
const total = (entries) => entries.reduce((sum, { net }) => sum + net, 0);

async function post(client, path, body, retried) {
  const headers = { 'idempotency-key': crypto.randomUUID() };
  const { status, body: answer } = await client.send('POST', path, body, headers);
  if (retried) expect((await client.send('POST', path, body, headers)).body).toEqual(answer);
  return { status, id: answer.id };
}

const isAlwaysInBounds = (entries) =>
  entries.every(({ day, owner }) => {
    const soFar = entries.filter((entry) => entry.day <= day);
    return total(soFar) <= CAPACITY && total(soFar.filter((entry) => entry.owner === owner)) >= 0;
  });

it('accepts exactly the movements and corrections that keep every moment within bounds', async () => {
  const fields = {
    net: fc.noBias(fc.integer({ min: -250_000, max: 450_000 })).filter(Boolean),
    day: fc.integer({ min: 10, max: 17 }),
    owner: fc.constantFrom('a', 'b'),
  };
  await fc.assert(
    fc.asyncProperty(steps(fields), async (script) => {
      const path = `/tanks/${(await w.make.tank({ companyId: null, capacity: CAPACITY / 1000 })).id}`;
      let ledger = [];
      for (const { net, day, owner, retried, undoes } of script) {
        const wrong = undoes === null ? undefined : ledger[undoes % ledger.length];
        const entry = wrong
          ? { ...wrong, net: Math.sign(wrong.net) * Math.max(net, 0) }
          : { net, day, owner };
        const next = [...ledger.filter((other) => other !== wrong), entry];
        const qty = Math.abs(entry.net) / 1000 || undefined;
        const { status, id } = wrong
          ? await post(w.ops, `/movements/${wrong.id}/correction`, { qty, reason: 'Typo' }, retried)
          : await post(
              w.ops,
              `${path}/movements`,
              {
                qty,
                direction: net > 0 ? 'in' : 'out',
                companyId: w[owner].id,
                at: `2024-05-${day}T00:00:00Z`,
              },
              retried,
            );

        expect(status).toBe(isAlwaysInBounds(next) ? 201 : 422);
        entry.id = id;
        if (status === 201) ledger = next.filter((kept) => kept.net);
        expect((await w.ops.get(path)).balance).toBe(total(ledger) / 1000);
        expect(await w.sql('select * from ledger_mismatches')).toEqual([]);
      }
    }),
    RUNS,
  );
});

it('accepts exactly the payments that are outstanding, through reversals and retries', async () => {
  await fc.assert(
    fc.asyncProperty(steps({ net: fc.noBias(fc.integer({ min: 1, max: 60_000 })) }), async (script) => {
      const { id: invoiceId } = await w.make.invoice({ amount: TOTAL / 100 });
      const ledger = [];
      for (const { net, retried, undoes } of script) {
        if (undoes !== null && ledger.length > 0) {
          const [wrong] = ledger.splice(undoes % ledger.length, 1);
          expect(
            (await post(w.finance, `/payments/${wrong.id}/reversal`, { reason: 'Typo' }, retried)).status,
          ).toBe(201);
        } else {
          const { status, id } = await post(
            w.finance,
            '/payments',
            { invoiceId, amount: net / 100 },
            retried,
          );
          expect(status).toBe(total(ledger) + net <= TOTAL ? 201 : 422);
          if (id) ledger.push({ id, net });
        }
        expect(await w.finance.get(`/invoices/${invoiceId}`)).toMatchObject({
          paid: total(ledger) / 100,
          outstanding: (TOTAL - total(ledger)) / 100,
        });
        expect(await w.sql('select * from ledger_mismatches')).toEqual([]);
      }
    }),
    RUNS,
  );
});
