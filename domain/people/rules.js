import { isCustomer } from '../access.js';
import { ALERT_CATEGORIES } from '../vocabulary.js';

export const USER_HISTORY_FIELDS = ['name', 'email', 'role', 'companyName', 'active'];

/** Staff belong to the operator, so a staff role sheds any customer company. */
export const withoutStaffCompany = (fields, user = {}) => {
  const edited = { ...user, ...fields };
  return edited.role && !isCustomer(edited) ? { ...fields, companyId: null } : fields;
};

export const planUser = (input) => ({ name: input.email.split('@')[0], ...withoutStaffCompany(input) });

/** Every category's push toggle: on until switched off, and critical always. */
export const fullAlertPrefs = (prefs) =>
  Object.fromEntries(
    ALERT_CATEGORIES.map((category) => [category, category === 'critical' || prefs[category] !== false]),
  );
