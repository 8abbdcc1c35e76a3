import { expect, it } from 'vitest';
import { describeContract, refusalOf } from '../harness/suite.js';

describeContract('tanks', (w) => {
  const move = (tank, direction, qty, fields) =>
    w.ops.post(`/tanks/${tank.id}/movements`, { direction, qty, ...fields });
  const correct = (movement, qty) =>
    w.ops.post(`/movements/${movement.id}/correction`, { qty, reason: 'Typo' });
  const on = (date) => ({ at: `2024-${date}T12:00:00Z` });
  const read = (tank, client = w.ops) => client.get(`/tanks/${tank.id}`);
  const balances = async (tank, client = w.ops) =>
    (await client.items(`/tanks/${tank.id}/movements`)).map(({ balanceAfter }) => balanceAfter);

  it('books opening stock as a movement, and names the figure when one does not fit', async () => {
    const tank = await w.make.tank({ balance: 90_000 });
    await move(tank, 'in', 6000);
    expect((await refusalOf(move(tank, 'in', 4000.001))).message).toBe('Only 4,000 bbl of space left');
    expect((await refusalOf(move(tank, 'out', 200_000))).message).toBe('Only 96,000 bbl in stock');
    expect(await read(tank)).toMatchObject({ balance: 96_000, available: 4000, utilisation: 0.96 });
    expect(await balances(tank)).toEqual([96_000, 90_000]);

    const { nextCursor } = await w.ops.get(`/tanks/${tank.id}/movements?limit=1`);
    expect(await w.ops.items(`/tanks/${tank.id}/movements?cursor=${nextCursor}`)).toMatchObject([
      { balanceAfter: 90_000 },
    ]);
  });

  it('shows each customer of a shared tank only their own stock, and lets nobody draw more', async () => {
    const tank = await w.make.tank({ companyId: null, terminalName: 'Botlek' });
    expect((await refusalOf(read(tank, w.viewerB))).status).toBe(404);
    expect((await refusalOf(move(tank, 'in', 1))).code).toBe('ownerRequired');
    await move(tank, 'in', 30_000, { companyId: w.b.id });
    await move(tank, 'in', 50_000, { companyId: w.a.id });
    await move(tank, 'out', 5000, { companyId: w.b.id });

    expect((await refusalOf(move(tank, 'out', 25_001, { companyId: w.b.id }))).message).toBe(
      'Only 25,000 bbl in stock',
    );
    const hidden = { balance: null, capacity: null, available: null, utilisation: null };
    expect(await read(tank, w.viewerB)).toMatchObject({
      ...hidden,
      stock: 25_000,
      owners: [{ companyId: w.b.id }],
    });
    expect(await w.viewerB.items('/terminals')).toEqual([
      { ...hidden, terminalName: 'Botlek', unit: 'bbl', tanks: 1, stock: 25_000 },
    ]);
    expect(await balances(tank, w.viewerB)).toEqual([25_000, 30_000]);
    expect((await w.viewerB.items(`/tanks/${tank.id}/levels`)).at(-1).level).toBe(25_000);
    expect((await w.viewerB.get(`/tanks/${tank.id}/summary`)).closing).toBe(25_000);
    expect(await balances(tank)).toEqual([75_000, 80_000, 30_000]);
  });

  it('refuses a backdated movement that breaks any later moment', async () => {
    const tank = await w.make.tank({ capacity: 110_000 });
    await move(tank, 'in', 100_000, on('03-01'));
    await move(tank, 'out', 80_000, on('03-10'));
    await move(tank, 'in', 50_000, on('03-20'));
    expect((await refusalOf(move(tank, 'out', 30_000, on('03-05')))).message).toMatch(
      /^Only 20,000 bbl can be drawn/,
    );
    expect((await refusalOf(move(tank, 'in', 10_001, on('02-01')))).message).toMatch(/^Only 10,000 bbl fits/);
    expect((await refusalOf(move(tank, 'out', 1, on('02-01')))).code).toBe('noStockThen');
    expect((await refusalOf(move(tank, 'in', 1, { at: `${w.day(2)}T00:00:00Z` }))).code).toBe('inFuture');
    await move(tank, 'out', 20_000, on('03-05'));
    expect(await balances(tank)).toEqual([50_000, 0, 80_000, 100_000]);
  });

  it('corrects a movement once, at its own time, judged by the net result', async () => {
    const tank = await w.make.tank();
    const typo = await move(tank, 'in', 100_000, on('03-01'));
    await move(tank, 'out', 80_000, on('03-01'));
    expect((await refusalOf(correct(typo))).message).toBe(
      'This correction would take the owner’s stock 80,000 bbl below zero',
    );
    expect((await refusalOf(correct(typo, 100_500))).message).toBe(
      'This correction would put the tank 500 bbl over its capacity',
    );
    expect(await correct(typo, 90_000)).toMatchObject({
      kind: 'correction',
      qty: 90_000,
      at: typo.at,
      correctsId: typo.id,
    });
    expect((await refusalOf(correct(typo, 95_000))).code).toBe('alreadyCorrected');
    expect(await balances(tank)).toEqual([10_000, 90_000, null, null]);
    expect(await w.ops.get(`/tanks/${tank.id}/summary?month=2024-03`)).toMatchObject({
      opening: 0,
      in: 90_000,
      out: 80_000,
      closing: 10_000,
    });
  });

  it('opens a month where the one before closed', async () => {
    const tank = await w.make.tank({ capacity: 500_000 });
    await move(tank, 'in', 264_000, on('03-31'));
    await move(tank, 'out', 22_000, on('04-01'));
    await move(tank, 'in', 5, on('05-01'));
    expect(await w.viewerA.get(`/tanks/${tank.id}/summary?month=2024-04`)).toEqual({
      month: '2024-04',
      opening: 264_000,
      in: 0,
      out: 22_000,
      closing: 242_000,
    });
  });

  it('lets a cargo lie in several tanks of its own product and company', async () => {
    const cargo = await w.make.cargoAt('at_terminal');
    const cargoId = cargo.id;
    const [first, second] = [await w.make.tank(), await w.make.tank({ companyId: null })];
    await move(first, 'in', 70_000, { cargoId });
    const last = await move(second, 'in', 20_000, { cargoId });
    await move(first, 'out', 15_000, { cargoId });
    expect((await w.viewerA.items(`/cargoes/${cargoId}/tanks`)).map(({ heldQty }) => heldQty)).toEqual([
      55_000, 20_000,
    ]);
    expect(await w.ops.get(`/cargoes/${cargoId}`)).toMatchObject({
      tankId: second.id,
      version: cargo.version,
    });
    await correct(last);
    expect((await w.ops.get(`/cargoes/${cargoId}`)).tankId).toBe(first.id);

    expect((await refusalOf(move(await w.make.tank({ unit: 'mt' }), 'in', 1, { cargoId }))).message).toBe(
      'This tank takes Crude in mt',
    );
    expect((await refusalOf(move(await w.make.tank({ companyId: w.b.id }), 'in', 1, { cargoId }))).code).toBe(
      'tankDedicated',
    );
  });

  it('takes stock that is drawn without a cargo from the oldest, also just after a fast clock’s entry', async () => {
    const tank = await w.make.tank();
    const cargoes = [await w.make.cargo(), await w.make.cargo()];
    for (const { id } of cargoes)
      await move(tank, 'in', 40_000, { cargoId: id, at: new Date(Date.now() + 300_000).toISOString() });
    await move(tank, 'out', 50_000);
    const held = await Promise.all(cargoes.map(({ id }) => w.viewerA.items(`/cargoes/${id}/tanks`)));
    expect(held.map(([{ heldQty }]) => heldQty)).toEqual([0, 30_000]);
  });

  it('never brings back a cargo that has left the tank', async () => {
    const tank = await w.make.tank();
    const [x, y] = [await w.make.cargo(), await w.make.cargo()];
    const held = async ({ id }) => (await w.viewerA.items(`/cargoes/${id}/tanks`))[0].heldQty;
    await move(tank, 'in', 10_000, { cargoId: x.id });
    await move(tank, 'in', 50_000, { cargoId: y.id });
    await move(tank, 'out', 60_000);
    await move(tank, 'in', 5000);
    await move(tank, 'in', 40_000, { cargoId: x.id });
    expect([await held(x), await held(y)]).toEqual([40_000, 0]);
    await w.ops.post(`/movements/${(await move(tank, 'out', 45_000)).id}/correction`, {
      qty: 7000,
      reason: 'Typo',
    });
    expect(await held(x)).toBe(38_000);
  });

  it('fixes a tank’s service by its first movement, and retires it only when empty', async () => {
    const tank = await w.make.tank({ balance: 500, terminalName: 'Pernis' });
    const edit = (fields) => w.ops.patch(`/tanks/${tank.id}`, fields);
    expect((await refusalOf(edit({ companyId: null }))).code).toBe('tankServiceFixed');
    expect((await refusalOf(edit({ capacity: 499 }))).message).toBe(
      'Capacity cannot be below the balance of 500 bbl',
    );
    expect((await refusalOf(edit({ retired: true }))).code).toBe('tankNotEmpty');
    await move(tank, 'out', 500);
    await edit({ retired: true });
    expect((await refusalOf(move(tank, 'in', 1))).code).toBe('tankRetired');
    expect((await w.ops.items('/terminals')).map(({ terminalName }) => terminalName)).not.toContain('Pernis');
    expect(await balances(tank, w.viewerA)).toEqual([0, 500]);
  });
});
