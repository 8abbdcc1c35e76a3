// Shares of crude intake by volume, after the EIA's figures for US refineries.
const YIELDS = {
  Gasoline: 0.455,
  Distillate: 0.261,
  'Jet fuel': 0.091,
  'Residual fuel': 0.042,
  'Refinery gases': 0.041,
  Asphalt: 0.029,
  Other: 0.144,
};

const figuresAt = (crudeIntake) => ({
  crudeIntake,
  outputs: Object.entries(YIELDS).map(([product, share]) => ({
    product,
    qty: Math.round(crudeIntake * share),
  })),
});

const TANKS = [
  ['Europoort', 'T-101', 'crude', 'bbl', 750_000, { company: 'maas', balance: 84_000 }],
  ['Europoort', 'T-102', 'crude', 'bbl', 500_000, { company: 'maas', balance: 31_500 }],
  ['Europoort', 'T-103', 'crude', 'bbl', 750_000, { owner: 'lion', balance: 212_000 }],
  ['Jurong Island', 'J-7', 'crude', 'bbl', 600_000, { company: 'lion', balance: 402_000 }],
  ['Jurong Island', 'J-12', 'petrochemical', 'mt', 24_000, { owner: 'kaiyo', balance: 9850.5 }],
  ['Trieste San Dorligo', 'S-4', 'refined', 'mt', 95_000, { company: 'adria', balance: 6200 }],
];

export function tellStorage({ on, ids, ops, quantities, firstDay }) {
  const move =
    (tank, direction, qty, { cargo, owner } = {}) =>
    () =>
      ops.post(`/tanks/${ids[tank]}/movements`, {
        direction,
        qty,
        cargoId: ids[cargo],
        companyId: ids[owner],
      });
  const schedule = (cargo, plannedIntake) => async () =>
    (ids[`${cargo}Batch`] = (await ops.post('/batches', { cargoId: ids[cargo], plannedIntake })).id);
  const report = (cargo, fields) => () => ops.patch(`/batches/${ids[`${cargo}Batch`]}`, fields);

  for (const [terminalName, name, product, unit, capacity, { company, owner, balance }] of TANKS) {
    on(firstDay, async () => {
      ids[name] = (
        await ops.post('/tanks', {
          terminalName,
          name,
          product,
          unit,
          capacity,
          balance,
          companyId: ids[company],
          ownerId: ids[owner],
        })
      ).id;
    });
  }

  const troll = quantities.troll.receivedQty;
  on(-36.7, move('T-101', 'in', troll, { cargo: 'troll' }), schedule('troll', troll));
  on(-35, move('T-101', 'out', 300_000, { cargo: 'troll' }), report('troll', { status: 'processing' }));
  on(-29, move('T-101', 'out', troll - 300_000, { cargo: 'troll' }), report('troll', figuresAt(300_000)));
  on(-23, report('troll', { status: 'completed', ...figuresAt(troll) }));

  on(-44, move('T-103', 'in', 140_000, { owner: 'adria' }));
  on(-31, move('T-103', 'out', 65_000, { owner: 'lion' }));
  on(-22, move('T-103', 'in', 90_000, { owner: 'lion' }));
  on(-15, move('T-103', 'out', 48_000, { owner: 'adria' }));

  on(-9.4, move('T-101', 'in', 450_000, { cargo: 'bonnyLight' }));
  on(-9, async () => (ids.mistyped = (await move('T-102', 'in', 28_000, { cargo: 'bonnyLight' })()).id));
  on(-8.9, () =>
    ops.post(`/movements/${ids.mistyped}/correction`, {
      qty: 280_000,
      reason: 'A zero was dropped from the ullage report',
    }),
  );
  on(
    -8.6,
    move('T-103', 'in', quantities.bonnyLight.receivedQty - 730_000, { cargo: 'bonnyLight' }),
    schedule('bonnyLight', 900_000),
  );
  on(
    -6.8,
    move('T-101', 'out', 260_000, { cargo: 'bonnyLight' }),
    report('bonnyLight', { status: 'processing' }),
  );
  on(-3, move('T-102', 'out', 150_000, { cargo: 'bonnyLight' }));
  on(-1, report('bonnyLight', figuresAt(410_000)), schedule('sverdrup', 590_000));
  on(-0.08, move('T-102', 'in', 322_000, { cargo: 'sverdrup' }));

  on(-12.5, move('S-4', 'in', quantities.gasoil.receivedQty, { cargo: 'gasoil' }));
  on(-7, move('S-4', 'out', 22_000, { cargo: 'gasoil' }));
  on(-2, move('S-4', 'out', 18_500, { cargo: 'gasoil' }));
  on(-26, move('J-7', 'out', 120_000));
  on(-5, move('J-7', 'out', 95_000));
  on(-11, move('J-12', 'in', 4200.25, { owner: 'lion' }));
}
