import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_MS = 100;

/** Clients that write through any of `transports`, and retry with the same key until they get an answer. */
export async function createWorkload(w, transports, random) {
  const pick = (items) => items[random(items.length)];
  const tanks = await Promise.all([1, 2, 3, 4].map(() => w.make.tank({ balance: 80_000 })));
  const invoices = await Promise.all([1, 2, 3].map(() => w.make.invoice({ amount: 1e9 })));
  const acknowledged = { movements: [], payments: [], cargoes: [], cancellations: [] };
  const tally = { writes: 0, refused: 0, retries: 0, unavailable: 0, unexpected: [], repliesToDrop: 0 };

  async function write(kind, { session }, method, path, body) {
    const request = {
      body,
      headers: { authorization: `Bearer ${session.token}`, 'idempotency-key': crypto.randomUUID() },
    };
    for (;;) {
      const { status, body: answer } = await pick(transports)(method, path, request).catch(() => ({}));
      if (status === 503) tally.unavailable += 1;
      else if (status && tally.repliesToDrop > 0) tally.repliesToDrop -= 1;
      else if (status < 300) {
        tally.writes += 1;
        acknowledged[kind].push(answer.id);
        return answer;
      } else if (['noSpace', 'noSpaceThen', 'noStock', 'noStockThen'].includes(answer?.code))
        return void (tally.refused += 1);
      else if (status) return void tally.unexpected.push(`${status} ${answer.code} from ${method} ${path}`);
      tally.retries += 1;
      await sleep(RETRY_MS);
    }
  }

  const move = () =>
    write('movements', w.ops, 'POST', `/tanks/${pick(tanks).id}/movements`, {
      direction: pick(['in', 'out']),
      qty: (1 + random(3_000_000)) / 1000,
    });
  const pay = () =>
    write('payments', w.finance, 'POST', '/payments', {
      invoiceId: pick(invoices).id,
      amount: (1 + random(100_000)) / 100,
    });
  async function nominateAndCancel() {
    const { id } = await write('cargoes', w.ops, 'POST', '/cargoes', w.make.nomination());
    await write('cancellations', w.ops, 'PATCH', `/cargoes/${id}`, {
      stage: 'cancelled',
      reason: 'Drill',
      version: 1,
    });
  }

  return { tally, acknowledged, step: () => pick([move, move, pay, nominateAndCancel])() };
}
