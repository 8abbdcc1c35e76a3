import { expect, it } from 'vitest';
import { refusalOf, useServer } from '../../../dev/harness/suite.js';

const w = useServer();

it('takes a port’s zone from its position until one is chosen', async () => {
  const port = await w.ops.post('/ports', {
    name: 'São Sebastião',
    country: 'BR',
    locode: 'BRSSO',
    lat: 29.75,
    lon: -95.28,
  });
  const zoneAfter = async (fields) => (await w.ops.patch(`/ports/${port.id}`, fields)).timeZone;
  expect(port.timeZone).toBe('America/Chicago');
  expect(await zoneAfter({ lat: -23.8, lon: -45.4 })).toBe('America/Sao_Paulo');
  expect(await zoneAfter({ timeZone: 'America/Manaus' })).toBe('America/Manaus');
  expect(await zoneAfter({ lat: -23.81 })).toBe('America/Manaus');
  expect((await refusalOf(zoneAfter({ timeZone: 'Mars/Olympus' }))).field).toBe('timeZone');
  expect(await w.viewerA.items('/ports?q=sao')).toMatchObject([{ id: port.id }]);
});

it('deletes a port for a client that names a content type and sends no body', async () => {
  const { id } = await w.ops.post('/ports', {
    name: 'Sines',
    country: 'PT',
    locode: 'PTSIE',
    lat: 38,
    lon: -8.9,
  });
  expect(await w.ops.delete(`/ports/${id}`, undefined, { 'content-type': 'application/json' })).toEqual({
    ok: true,
  });
});

it('tells two ports of one name apart in the history', async () => {
  const [spain, colombia] = await Promise.all(
    ['ESCAR', 'COCTG'].map((locode) =>
      w.ops.post('/ports', { name: 'Cartagena', country: locode.slice(0, 2), locode, lat: 20, lon: -30 }),
    ),
  );
  const cargo = await w.make.cargo({ dischargePortId: spain.id });
  await w.ops.patch(`/cargoes/${cargo.id}`, { dischargePortId: colombia.id });
  expect((await w.viewerA.items(`/cargoes/${cargo.id}/history`))[0].changes).toEqual([
    { field: 'dischargePortName', from: 'Cartagena (ESCAR)', to: 'Cartagena (COCTG)' },
  ]);
});

it('says what keeps a port or a vessel from being deleted', async () => {
  const { vesselId } = await w.make.cargoAt('vessel_assigned');
  for (const path of [`/ports/${w.to.id}`, `/vessels/${vesselId}`]) {
    expect((await refusalOf(w.ops.delete(path))).message).toBe(
      'This cannot be deleted, because it is linked to cargoes',
    );
  }
  expect(await w.ops.delete(`/vessels/${(await w.make.vessel()).id}`)).toEqual({ ok: true });
  expect(await w.ops.delete(`/tanks/${(await w.make.tank()).id}`)).toEqual({ ok: true });
});
