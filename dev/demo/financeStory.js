import { times } from '@outturn/domain/numbers/exact';

export function tellFinance({ on, date, ids, finance, quantities }) {
  const priced = (cargo, price) => times(quantities[cargo].loadedQty, price);

  function invoice(day, key, { company, cargo, days, lines, ...fields }) {
    on(day, async () => {
      const created = await finance.post('/invoices', {
        kind: 'receivable',
        currency: 'USD',
        status: 'issued',
        companyId: ids[company],
        cargoId: ids[cargo],
        dueDate: date(day + days),
        lines: Object.entries(lines).map(([desc, amount]) => ({ desc, amount })),
        ...fields,
      });
      ids[key] = created.id;
    });
  }

  const pay = (key, ref, amount) => async () => {
    const { outstanding } = await finance.get(`/invoices/${ids[key]}`);
    ids[ref] = (
      await finance.post('/payments', { invoiceId: ids[key], amount: amount ?? outstanding, ref })
    ).id;
  };

  invoice(-50, 'oldStorage', {
    company: 'adria',
    currency: 'EUR',
    days: 10,
    lines: { 'Storage, Trieste S-4': 86_400, 'Tank cleaning': 12_750 },
  });
  invoice(-39, 'trollSale', {
    company: 'maas',
    cargo: 'troll',
    days: 30,
    lines: { 'Troll at USD 76.42 a barrel': priced('troll', 76.42) },
  });
  on(-10, pay('trollSale', 'MT103 7741-0928'));

  invoice(-23, 'bonnySale', {
    company: 'maas',
    cargo: 'bonnyLight',
    days: 20,
    lines: {
      'Bonny Light at USD 77.15 a barrel': priced('bonnyLight', 77.15),
      'Freight, Bonny to Rotterdam': 2_640_000,
      'Term contract rebate': -185_000,
    },
  });
  on(-5, pay('bonnySale', 'MT103 8120-4410', 4_500_000));
  on(-4.9, () =>
    finance.post(`/payments/${ids['MT103 8120-4410']}/reversal`, { reason: 'Entered a digit short' }),
  );
  on(-4.8, pay('bonnySale', 'MT103 8120-4410', 45_000_000));

  invoice(-17, 'propaneSale', {
    company: 'kaiyo',
    cargo: 'propane',
    currency: 'JPY',
    days: 45,
    lines: { 'Propane at JPY 89,400 a tonne': priced('propane', 89_400) },
  });
  on(-6, pay('propaneSale', 'ZENGIN 55102', 1_500_000_000));

  invoice(-12, 'arabSale', {
    company: 'maas',
    cargo: 'arabLight',
    days: 30,
    lines: { 'Arab Light at USD 74.80 a barrel': priced('arabLight', 74.8) },
  });
  invoice(-9, 'gasoilClaim', {
    company: 'adria',
    cargo: 'gasoil',
    kind: 'payable',
    number: 'ACL/0412',
    currency: 'EUR',
    days: 30,
    lines: { 'Outturn claim above 0.5%': 64_310.4 },
  });
  invoice(-7, 'despatch', {
    company: 'maas',
    cargo: 'bonnyLight',
    kind: 'payable',
    number: 'MR-22871',
    days: 21,
    lines: { 'Berth standby, 9 hours': 58_500 },
  });
  invoice(-5.5, 'lionFreight', {
    company: 'lion',
    cargo: 'arabMedium',
    days: 14,
    lines: { 'Freight, Ras Tanura to Jurong Island': 2_310_000, 'War risk premium': 96_000 },
  });
  invoice(-0.5, 'floatingStorage', {
    company: 'lion',
    cargo: 'floating',
    status: 'draft',
    days: 15,
    lines: { 'Floating storage off Fujairah, 10 days': 385_000 },
  });
}
