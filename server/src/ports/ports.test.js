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

it('says what keeps a port or a vessel from being deleted', async () => {
  const { vesselId } = await w.make.cargoAt('vessel_assigned');
  for (const path of [`/ports/${w.to.id}`, `/vessels/${vesselId}`]) {
    expect((await refusalOf(w.ops.delete(path))).message).toBe(
      'This cannot be deleted, because it is used in cargoes',
    );
  }
  expect(await w.ops.delete(`/vessels/${(await w.make.vessel()).id}`)).toEqual({ ok: true });
  expect(await w.ops.delete(`/tanks/${(await w.make.tank()).id}`)).toEqual({ ok: true });
});
