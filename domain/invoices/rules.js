import { changesIn, differences, isEmpty } from '../edits.js';
import { MAX_DIGITS } from '../limits.js';
import { currencyDecimals } from '../numbers/currencies.js';
import { decimalsOf, digitsOf, exceeds, negated, sum } from '../numbers/exact.js';
import { problem, refuseIfAny } from '../refusal.js';
import { futureDate } from '../time.js';
import { stateOf } from './standing.js';

export const INVOICE_HISTORY_FIELDS = [
  'status',
  'number',
  'kind',
  'companyName',
  'currency',
  'lines',
  'total',
  'paid',
  'dueDate',
  'cargoReference',
];

const FROZEN_BY_ISSUING = ['companyId', 'kind', 'number', 'currency', 'lines'];

export const totalOf = (lines) => sum(lines.map(({ amount }) => amount));
export const receivableNumber = (position) => `INV-${String(position).padStart(5, '0')}`;

function decimalsProblem(amount, currency, field) {
  const most = currencyDecimals(currency);
  return (
    decimalsOf(amount) > most &&
    problem(most === 0 ? 'wholeCurrency' : 'currencyDecimals', field, { currency, most })
  );
}

/** What is wrong with an invoice in itself, in the `state` that it is to have. */
export function invoiceProblems(invoice) {
  const total = totalOf(invoice.lines);
  return [
    ...invoice.lines.map(({ amount }, index) =>
      decimalsProblem(amount, invoice.currency, `lines.${index}.amount`),
    ),
    !exceeds(total, 0) && problem('totalNotPositive', 'lines'),
    digitsOf(total) > MAX_DIGITS && problem('tooManyDigits', 'lines', { most: MAX_DIGITS }),
    invoice.state === 'issued' &&
      invoice.kind === 'payable' &&
      !invoice.number &&
      problem('payableNumber', 'number'),
  ];
}

const contentProblems = (invoice, cargo) => [
  ...invoiceProblems(invoice),
  invoice.cargoId &&
    cargo?.companyId !== invoice.companyId &&
    problem(cargo ? 'otherCompany' : 'unknownRecord', 'cargoId'),
];

/** What to store for a new invoice. `cargo` is the one it names, if any. */
export function planInvoice({ status: state = 'draft', ...input }, { cargo, now }) {
  refuseIfAny(contentProblems({ ...input, state }, cargo));
  return { ...input, state, total: totalOf(input.lines), issuedAt: state === 'issued' ? now : null };
}

/** Checks an edit, issue or voiding and returns the changes to store. */
export function planInvoiceEdit(invoice, { status, ...edit }, { cargo, now }) {
  const state = stateOf(invoice);
  const changes = changesIn({ ...invoice, state }, { ...edit, state: status });
  const frozen =
    state === 'issued' &&
    (changes.state === 'draft' ? 'status' : FROZEN_BY_ISSUING.find((field) => field in changes));
  const voiding = changes.state === 'void';

  refuseIfAny([
    state === 'void' && !isEmpty(changes) && problem('invoiceVoid'),
    frozen && problem('invoiceFrozen', frozen),
  ]);
  refuseIfAny([
    voiding &&
      exceeds(invoice.paid, 0) &&
      problem('voidWhilePaid', null, { paid: { amount: invoice.paid, currency: invoice.currency } }),
    voiding && !edit.reason && problem('reasonRequired', 'reason'),
    ...contentProblems({ ...invoice, state, ...changes }, cargo),
  ]);
  return {
    ...changes,
    ...(changes.lines && { total: totalOf(changes.lines) }),
    ...(changes.state === 'issued' && { issuedAt: now }),
    ...(voiding && { voidReason: edit.reason }),
  };
}

export const checkRemovable = (invoice) =>
  refuseIfAny([invoice.status !== 'draft' && problem('invoiceKept')]);

/**
 * The history entries for a change, each with the customer who may read it. What a draft said stays with
 * staff, also when one request both edits and issues it.
 */
export function historySteps(before, after) {
  if (!after.issuedAt) return [{ before, after, companyId: null }];
  if (!before || before.issuedAt) return [{ before, after }];
  const lastDraft = { ...after, status: 'draft', number: before.number && after.number };
  const wasEdited = differences(before, lastDraft, INVOICE_HISTORY_FIELDS).length > 0;
  return [
    ...(wasEdited ? [{ before, after: lastDraft, companyId: null }] : []),
    { before: lastDraft, after },
  ];
}

export function paymentProblems(invoice, { amount, at }, now) {
  if (stateOf(invoice) !== 'issued') return [problem('notPayable')];
  const { outstanding, currency } = invoice;
  return [
    decimalsProblem(amount, currency, 'amount'),
    exceeds(amount, outstanding) &&
      problem('exceedsOutstanding', 'amount', { outstanding: { amount: outstanding, currency } }),
    futureDate('at', at, now),
  ].filter(Boolean);
}

/** The ledger entry that undoes a payment. */
export function planReversal(payment, reason) {
  refuseIfAny([payment.reversed && problem('alreadyReversed'), payment.reversesId && problem('isReversal')]);
  const { invoiceId, at, ref } = payment;
  return { invoiceId, at, ref, amount: negated(payment.amount), reversesId: payment.id, reason };
}
