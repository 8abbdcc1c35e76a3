import { expect, it } from 'vitest';
import { describeContract, refusalOf } from '../harness/suite.js';

describeContract('invoices', (w) => {
  const pay = (invoice, amount, key) =>
    w.finance.post('/payments', { invoiceId: invoice.id, amount }, key && { 'idempotency-key': key });
  const read = (invoice) => w.finance.get(`/invoices/${invoice.id}`);
  const edit = (invoice, fields) => w.finance.patch(`/invoices/${invoice.id}`, fields);

  it('takes part payments up to what is outstanding', async () => {
    const invoice = await w.make.invoice();
    await pay(invoice, 4000);
    expect(await read(invoice)).toMatchObject({
      status: 'part_paid',
      outstanding: 6000,
      number: 'INV-00001',
    });
    expect((await refusalOf(pay(invoice, 7000))).message).toBe('Only USD 6,000.00 is outstanding');
    expect(
      (await refusalOf(w.finance.post('/payments', { invoiceId: invoice.id, amount: 1, at: w.day(2) }))).code,
    ).toBe('inFuture');
  });

  it('adds money exactly, in the decimals of its currency', async () => {
    const invoice = await w.make.invoice({ amount: 10_000.3 });
    await pay(invoice, 4000.1);
    await pay(invoice, 6000.2);
    expect(await read(invoice)).toMatchObject({ status: 'paid', outstanding: 0 });

    expect(await w.make.invoice({ currency: ' jpy', amount: 11_250_000_000 })).toMatchObject({
      currency: 'JPY',
      total: 11_250_000_000,
    });
    expect((await w.make.invoice({ currency: 'IQD', amount: 1.125 })).total).toBe(1.125);
    expect((await refusalOf(w.make.invoice({ currency: 'JPY', amount: 1.5 }))).message).toBe(
      'Amount: JPY has no decimals',
    );
    expect((await refusalOf(w.make.invoice({ amount: 1.005 }))).field).toBe('lines.0.amount');
    expect((await refusalOf(w.make.invoice({ amount: 1e15 }))).code).toBe('tooManyDigits');
    expect(
      (
        await refusalOf(
          w.make.invoice({
            lines: [
              { desc: 'Freight', amount: 5 },
              { desc: 'Rebate', amount: -5 },
            ],
          }),
        )
      ).code,
    ).toBe('totalNotPositive');
  });

  it('keeps a draft, and what it once said, from the customer, and freezes it when issued', async () => {
    const draft = await w.make.invoice({ status: undefined, companyId: w.b.id, amount: 987_654 });
    expect(draft).toMatchObject({ status: 'draft', number: null, outstanding: 0 });
    expect((await refusalOf(w.financeB.get(`/invoices/${draft.id}`))).status).toBe(404);
    expect((await refusalOf(pay(draft, 1))).code).toBe('notPayable');

    await edit(draft, { companyId: w.a.id, lines: [{ desc: 'Freight', amount: 50 }], status: 'issued' });
    const history = await w.financeA.items(`/invoices/${draft.id}/history`);
    expect(history.flatMap(({ changes }) => changes.map(({ field }) => field))).toEqual(['status', 'number']);
    for (const fields of [
      { currency: 'EUR' },
      { status: 'draft' },
      { lines: [{ desc: 'More', amount: 60 }] },
    ]) {
      expect((await refusalOf(edit(draft, fields))).code).toBe('invoiceFrozen');
    }
    expect((await refusalOf(w.finance.delete(`/invoices/${draft.id}`))).code).toBe('invoiceKept');
    expect((await refusalOf(w.make.invoice({ kind: 'payable' }))).code).toBe('payableNumber');
  });

  it('reverses a payment once, and voids only while nothing stands paid', async () => {
    const invoice = await w.make.invoice();
    const payment = await pay(invoice, 4000);
    const reverse = ({ id }) => w.finance.post(`/payments/${id}/reversal`, { reason: 'Wrong invoice' });
    expect((await refusalOf(edit(invoice, { status: 'void', reason: 'Duplicate' }))).code).toBe(
      'voidWhilePaid',
    );
    const reversal = await reverse(payment);
    expect(reversal).toMatchObject({ amount: -4000, reversesId: payment.id });
    expect((await refusalOf(reverse(payment))).code).toBe('alreadyReversed');
    expect((await refusalOf(reverse(reversal))).code).toBe('isReversal');
    expect((await refusalOf(edit(invoice, { status: 'void' }))).code).toBe('reasonRequired');
    expect(await edit(invoice, { status: 'void', reason: 'Duplicate' })).toMatchObject({
      status: 'void',
      outstanding: 0,
    });
  });

  it('ages what is outstanding for each currency and side, counting a late part-paid invoice as overdue', async () => {
    const due = (days, amount, fields) =>
      w.make.invoice({ companyId: w.b.id, dueDate: w.day(days), amount, ...fields });
    const late = await due(-1, 10_000);
    await pay(late, 4000);
    for (const [days, amount] of [
      [0, 1],
      [-30, 10],
      [-31, 200],
      [-60, 300],
      [-61, 7],
    ])
      await due(days, amount);
    await due(5, 99, { kind: 'payable', number: 'B-1' });
    await due(5, 42, { currency: 'EUR' });
    await due(-5, 1000, { status: 'draft' });

    expect(await read(late)).toMatchObject({ status: 'part_paid', daysOverdue: 1 });
    expect(await w.financeB.items('/invoices?status=overdue')).toHaveLength(5);
    const totals = await w.financeB.items('/invoices/totals');
    expect(totals).toMatchObject([
      {
        kind: 'receivable',
        currency: 'USD',
        outstanding: 6518,
        overdue: 6517,
        ageing: { notDue: 1, days1to30: 6010, days31to60: 500, over60: 7 },
      },
      { kind: 'receivable', currency: 'EUR', outstanding: 42 },
      { kind: 'payable', currency: 'USD', outstanding: 99 },
    ]);
    expect(await w.finance.items(`/invoices/totals?companyId=${w.b.id}`)).toEqual(totals);
  });

  it('answers a repeated payment from its key, which a refusal does not use up', async () => {
    const invoice = await w.make.invoice();
    expect((await refusalOf(pay(invoice, 40_000, 'form-1'))).code).toBe('exceedsOutstanding');
    const first = await pay(invoice, 6000, 'form-1');
    expect(await pay(invoice, 6000, 'form-1')).toEqual(first);
    expect((await refusalOf(pay(invoice, 100, 'form-1'))).code).toBe('keyReused');
    expect((await read(invoice)).paid).toBe(6000);
  });
});
