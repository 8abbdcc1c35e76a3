import { pdfOf, uploadOf } from '../../dev/harness/files.js';

/** One record of every kind for company A, by the first segment of its path, and a valid body for each write. */
export async function makeSamples(w) {
  const vessel = await w.make.vessel();
  const cargo = await w.make.cargo({ vesselId: vessel.id, documents: [{ type: 'bill_of_lading' }] });
  await w.ops.put(`/documents/${cargo.documents[0].id}/file`, uploadOf(await pdfOf('Bill'), 'bill.pdf'));
  await w.ops.post(`/vessels/${vessel.id}/positions`, { lat: 1, lon: 2 });
  const tank = await w.make.tank();
  const invoice = await w.make.invoice();
  const at = '2024-01-01T00:00:00Z';

  const records = {
    companies: w.a,
    users: w.pending.session.user,
    'feed-keys': await w.admin.post('/feed-keys', { name: 'AIS' }),
    ports: w.to,
    vessels: vessel,
    milestones: await w.ops.post(`/vessels/${vessel.id}/milestones`, { kind: 'departed' }),
    contracts: await w.make.contract(),
    cargoes: cargo,
    documents: cargo.documents[0],
    tanks: tank,
    movements: await w.ops.post(`/tanks/${tank.id}/movements`, { direction: 'in', qty: 100 }),
    batches: await w.make.batch({ cargoId: cargo.id }),
    invoices: invoice,
    payments: await w.finance.post('/payments', { invoiceId: invoice.id, amount: 100 }),
  };

  const owned = { companyId: w.a.id, product: 'crude', unit: 'bbl' };
  const bodies = {
    passcode: { email: 'nobody@alder.test' },
    session: { email: 'nobody@alder.test', passcode: '12345678' },
    refresh: { refreshToken: 'unknown' },
    me: { name: 'Olga Brandt', alertPrefs: { laycan: true } },
    'push-token': { token: 'device' },
    passkeys: { name: 'Laptop', passkey: { id: 'AAAA', response: { clientDataJSON: 'e30' } } },
    companies: { name: 'Cedar', country: 'US' },
    users: { email: 'new@alder.test' },
    'feed-keys': { name: 'Second' },
    ports: { name: 'Trieste', country: 'IT', locode: 'ITTRS', lat: 45.6, lon: 13.7 },
    vessels: { name: 'Tern', imo: '9000001', type: 'MR', routePlan: [[1, 2]] },
    positions: { lat: 1, lon: 2, reportedAt: at },
    milestones: { kind: 'departed', at },
    replacement: { vesselId: vessel.id, cargoIds: [cargo.id], reason: 'Engine trouble' },
    contracts: { ...owned, reference: 'K', qty: 5, startDate: '2024-01-01', endDate: '2024-02-01' },
    cargoes: w.make.nomination(),
    documents: { type: 'other', title: 'Protest' },
    tanks: { ...owned, terminalName: 'Botlek', name: 'B', capacity: 500 },
    movements: { direction: 'in', qty: 1 },
    correction: { reason: 'Typo', qty: 2 },
    batches: { cargoId: cargo.id, plannedIntake: 5, outputs: [{ product: 'Jet', qty: 1 }] },
    invoices: {
      companyId: w.a.id,
      kind: 'receivable',
      currency: 'USD',
      dueDate: '2024-01-01',
      lines: [{ desc: 'Storage', amount: 10_000 }],
    },
    payments: { invoiceId: invoice.id, amount: 1 },
    reversal: { reason: 'Typo' },
    alerts: { title: 'Fog', body: 'Delays', companyId: null },
    read: { ids: [cargo.id] },
  };

  return {
    records,
    pathOf: (route) => route.replace(':id', records[route.split('/')[1]]?.id ?? crypto.randomUUID()),
    bodyOf(route, schema) {
      const body = bodies[route.replace('/:id', '').split('/').at(-1)];
      return Object.fromEntries(Object.entries(body).filter(([field]) => field in schema.shape));
    },
  };
}
