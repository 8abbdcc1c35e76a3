/** The places that the tabs, the sidebar and the dashboard's shortcuts lead to, in the sidebar's order. */
export const AREAS = {
  Dashboard: { path: '', icon: 'grid', isTab: true },
  Map: { path: 'map', icon: 'map', isTab: true },
  Cargoes: { path: 'cargoes', icon: 'cube', isTab: true },
  Vessels: { path: 'vessels', icon: 'boat' },
  Storage: { path: 'tanks', icon: 'server' },
  Refining: { path: 'batches', icon: 'flame' },
  Contracts: { path: 'contracts', icon: 'document-text' },
  Ports: { path: 'ports', icon: 'location' },
  Finance: { path: 'invoices', icon: 'wallet', isTab: true, may: 'readFinance' },
  Alerts: { path: 'alerts', icon: 'notifications', isTab: true },
  Admin: { path: 'admin', icon: 'people', may: 'administer' },
  Settings: { path: 'settings', icon: 'settings' },
};
