/** An alert's title and body in the reader's language. A notice is its author's own words. */
export const alertText = ({ rule, params }, { t }) =>
  rule === 'notice'
    ? { title: params.title, body: params.body }
    : { title: t(`alert.${rule}.title`, params), body: t(`alert.${rule}.body`, params) };

const AREAS = { cargo: 'cargoes', vessel: 'vessels', tank: 'tanks', batch: 'batches', invoice: 'invoices' };

/** The address, within the app, of the record that an alert is about. */
export const pathOf = ({ targetType, targetId }) =>
  targetId ? `/${AREAS[targetType]}/${targetId}` : '/alerts';

/** An alert as the API gives it: worded, and without its addressing. */
export function presentAlert(alert, wording) {
  const {
    id,
    companyId,
    category,
    severity,
    rule,
    params,
    targetType,
    targetId,
    createdAt,
    read = false,
  } = alert;
  return {
    id,
    companyId,
    category,
    severity,
    rule,
    params,
    targetType,
    targetId,
    createdAt,
    read,
    ...alertText(alert, wording),
  };
}
