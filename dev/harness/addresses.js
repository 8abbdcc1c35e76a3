const needing = (permission, addresses) =>
  addresses
    .trim()
    .split(/\s+/)
    .map((address) => [address, permission]);

/** Every screen's address and the permission that it takes. An app test holds this to the app's own table. */
export const ADDRESSES = Object.fromEntries([
  ...needing(
    'readOperations',
    `/ /map /cargoes /vessels /tanks /batches /contracts /ports /alerts /settings
    /cargoes/:id /vessels/:id /tanks/:id /batches/:id /contracts/:id /ports/:id`,
  ),
  ...needing(
    'writeOperations',
    `/cargoes/new /cargoes/:id/edit /cargoes/:id/stage/:stage /cargoes/:id/delivery /cargoes/:id/cancel
    /cargoes/:id/quantities /cargoes/:id/vessel /cargoes/:id/document /vessels/new /vessels/:id/edit
    /vessels/import /vessels/:id/voyage /vessels/:id/route /vessels/:id/position /vessels/:id/milestone
    /tanks/new /tanks/:id/edit /tanks/movement /tanks/movements/:id/correction /batches/new
    /batches/:id/edit /contracts/new /contracts/:id/edit /ports/new /ports/:id/edit`,
  ),
  ...needing('readFinance', '/invoices /invoices/:id'),
  ...needing(
    'writeFinance',
    '/invoices/new /invoices/:id/edit /invoices/:id/payment /invoices/:id/void /invoices/payments/:id/reversal',
  ),
  ...needing('postNotices', '/alerts/notice'),
  ...needing(
    'administer',
    `/admin /admin/users/:id /admin/users/new /admin/users/:id/edit /admin/companies/:id
    /admin/companies/new /admin/companies/:id/edit /admin/feed-key`,
  ),
  ...needing('self', '/settings/profile /settings/passkeys/:id'),
]);
