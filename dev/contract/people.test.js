import { ENDPOINTS } from '@outturn/domain/api/endpoints';
import { ROUTES } from '@outturn/server/routes';
import { expect, it } from 'vitest';
import { FAKE_ROUTES } from '../fake/router.js';
import { describeContract, refusalOf } from '../harness/suite.js';

it.each([
  ['server', ROUTES],
  ['fake', FAKE_ROUTES],
])('the %s has exactly the routes of the API', (_, routes) => {
  expect(Object.keys(routes).sort()).toEqual(Object.keys(ENDPOINTS).sort());
});

describeContract('people', (w) => {
  it('applies a change of role or company from the next request, and keeps it in the history', async () => {
    const user = await w.admin.post('/users', { email: ' Mia.Berg@Alder.TEST', role: 'customer_viewer' });
    const edit = (fields) => w.admin.patch(`/users/${user.id}`, fields);
    const mia = await w.signIn('mia.berg@alder.test');
    await w.make.cargo();
    expect(user.pending).toBe(true);
    expect((await refusalOf(mia.get('/cargoes'))).status).toBe(403);

    await edit({ companyId: w.a.id });
    expect(await mia.items('/cargoes')).toHaveLength(1);
    await edit({ companyId: w.b.id, role: 'customer_finance' });
    expect(await mia.items('/cargoes')).toEqual([]);
    expect(await mia.items('/invoices')).toEqual([]);
    expect((await w.admin.items(`/users/${user.id}/history`))[0].changes).toEqual([
      { field: 'role', from: 'customer_viewer', to: 'customer_finance' },
      { field: 'companyName', from: 'Alder Refining', to: 'Birch Trading' },
    ]);
    await edit({ role: 'customer_viewer' });
    expect((await refusalOf(mia.get('/invoices'))).status).toBe(403);
    await edit({ active: false });
    expect((await refusalOf(mia.get('/me'))).status).toBe(401);
  });

  it('lets people change their own profile but not their role, and refuses in their language', async () => {
    const me = await w.viewerB.patch('/me', { locale: 'fr', alertPrefs: { laycan: false, critical: false } });
    expect(me.alertPrefs).toMatchObject({ laycan: false, critical: true, financial: true });
    expect(await refusalOf(w.viewerB.patch('/me', { role: 'admin' }))).toMatchObject({
      status: 422,
      message: 'role\u00a0: Ce champ n’existe pas ici',
    });
  });

  it('deletes what nothing refers to, and otherwise says what does', async () => {
    const company = await w.admin.post('/companies', { name: 'Cedar Oil', country: 'us' });
    const user = await w.admin.post('/users', {
      email: 'c@cedar.test',
      role: 'customer_viewer',
      companyId: company.id,
    });
    const client = await w.signIn(user.email);
    expect((await refusalOf(w.admin.delete(`/companies/${company.id}`))).message).toBe(
      'This cannot be deleted, because it is linked to users. Deactivate it instead',
    );
    await client.get('/cargoes');
    await w.admin.patch(`/companies/${company.id}`, { active: false });
    expect((await refusalOf(client.get('/cargoes'))).status).toBe(401);
    await w.admin.delete(`/users/${user.id}`);
    await w.admin.delete(`/companies/${company.id}`);
    expect((await refusalOf(w.admin.get(`/companies/${company.id}`))).status).toBe(404);
  });

  it('keeps the last administrator', async () => {
    const path = `/users/${w.admin.session.user.id}`;
    expect((await refusalOf(w.admin.patch(path, { role: 'ops_staff' }))).code).toBe('lastAdmin');
    expect((await refusalOf(w.admin.patch(path, { active: false }))).code).toBe('lastAdmin');
  });
});
