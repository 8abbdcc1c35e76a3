export const ROLES = ['customer_viewer', 'customer_finance', 'ops_staff', 'finance_staff', 'admin'];
export const LOCALES = ['en', 'es', 'fr'];
export const PRODUCTS = ['crude', 'petroleum', 'petrochemical', 'lpg', 'refined', 'bulk'];
export const UNITS = ['bbl', 'mt'];
export const STAGES = [
  'nominated',
  'vessel_assigned',
  'loading',
  'in_transit',
  'offshore_storage',
  'at_terminal',
  'refining',
  'delivered',
  'cancelled',
];
export const DOCUMENT_TYPES = [
  'bill_of_lading',
  'certificate_of_quality',
  'certificate_of_quantity',
  'invoice_copy',
  'other',
];
export const VESSEL_TYPES = ['VLCC', 'Suezmax', 'Aframax', 'LR2', 'MR', 'LPG carrier', 'bulk'];
export const VESSEL_STATUSES = [
  'laden_voyage',
  'ballast',
  'at_anchor',
  'berthed',
  'offshore_storage',
  'idle',
];
export const MILESTONE_KINDS = [
  'nor_tendered',
  'all_fast',
  'loading_start',
  'loading_end',
  'discharge_start',
  'discharge_end',
  'departed',
];
export const DIRECTIONS = ['in', 'out'];
export const BATCH_STATUSES = ['scheduled', 'processing', 'paused', 'completed'];
export const CONTRACT_STATUSES = ['active', 'closed'];
export const INVOICE_KINDS = ['receivable', 'payable'];
export const INVOICE_STATUSES = ['draft', 'issued', 'part_paid', 'overdue', 'paid', 'void'];
export const ALERT_CATEGORIES = [
  'operational',
  'eta_change',
  'cargo_update',
  'financial',
  'laycan',
  'documentation',
  'critical',
];
export const SEVERITIES = ['critical', 'warning', 'info'];
export const DATE_ORDERS = ['dmy', 'mdy'];
