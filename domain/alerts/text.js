/** An alert's title and body in the reader's language. A notice is its author's own words. */
export const alertText = ({ rule, params }, { t }) =>
  rule === 'notice'
    ? { title: params.title, body: params.body }
    : { title: t(`alert.${rule}.title`, params), body: t(`alert.${rule}.body`, params) };

const AREAS = { cargo: 'cargoes', vessel: 'vessels', tank: 'tanks', batch: 'batches', invoice: 'invoices' };

/** The address, within the app, of the record that an alert is about. */
export const pathOf = ({ targetType, targetId }) =>
  targetId ? `/${AREAS[targetType]}/${targetId}` : '/alerts';

/** What a rule raised, in words and without its addressing. */
export const worded = ({ category, severity, rule, params, targetType, targetId }, wording) => ({
  category,
  severity,
  rule,
  params,
  targetType,
  targetId,
  ...alertText({ rule, params }, wording),
});

export const presentAlert = ({ id, companyId, createdAt, read = false, ...alert }, wording) => ({
  id,
  companyId,
  createdAt,
  read,
  ...worded(alert, wording),
});
