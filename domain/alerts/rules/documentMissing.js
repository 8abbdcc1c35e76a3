import { documentLabel, isMissing } from '../../documents/rules.js';
import { HOUR, millisecondsBetween } from '../../time.js';
import { aboutCargo } from '../subjects.js';

export const DOCUMENT_NOTICE = 48 * HOUR;

/** `deadline` is the instant at which the document's due date begins at the load port. */
export function documentMissing(cargo, document, deadline, now) {
  if (
    cargo.stage === 'cancelled' ||
    !isMissing(document) ||
    millisecondsBetween(now, deadline) > DOCUMENT_NOTICE
  )
    return [];
  return aboutCargo(cargo, {
    rule: 'documentMissing',
    category: 'documentation',
    severity: 'warning',
    once: `document ${document.id} ${document.dueAt}`,
    params: { document: documentLabel(document), due: { date: document.dueAt } },
  });
}
