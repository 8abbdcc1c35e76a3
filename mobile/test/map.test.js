import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { camera } from 'react-native-maps';
import { adapterFor } from '../../dev/fake/adapter';
import { open, sees, tap, w } from './app';

let path;
beforeEach(async () => {
  const { id } = await w.make.vessel({
    name: 'Tern',
    status: 'laden_voyage',
    routePlan: [
      [30, 170],
      [30, -170],
    ],
  });
  await w.make.cargo({ vesselId: id });
  path = `/vessels/${id}/positions`;
  await w.ops.post(path, { lat: 30, lon: 175, speedKn: 13, heading: 90 });
});

it('frames the fleet on Google’s map, moves it live across 180°, and hides “centre on me” once denied', async () => {
  await open('viewerA', '/map');
  await sees('1 vessel');
  const map = () => screen.UNSAFE_getByType('MapView');
  fireEvent(map(), 'layout', { nativeEvent: { layout: { width: 400, height: 700 } } });
  fireEvent(map(), 'mapReady');
  expect(camera.setCamera.mock.lastCall[0].center.longitude).toBeCloseTo(175);
  fireEvent(map(), 'regionChangeComplete', {
    latitude: 30,
    longitude: 175,
    latitudeDelta: 40,
    longitudeDelta: -330,
  });
  expect(screen.UNSAFE_getByType('Polyline').props.coordinates.map(({ longitude }) => longitude)).toEqual([
    175, -170,
  ]);

  await act(() => w.ops.post(path, { lat: 30, lon: -178, speedKn: 11 }));
  await tap('Tern');
  await sees('11 kn');
  await waitFor(() =>
    expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual({ latitude: 30, longitude: -178 }),
  );

  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
  await tap('Centre on me');
  expect(screen.queryByLabelText('Centre on me')).toBeNull();
});

it('keeps its list and sheets in a build without a map', async () => {
  await open('viewerA', '/map', { MapSurface: null });
  await tap('1 vessel', 'Tern', 'Vessel details');
  await sees("30°00.0'N 175°00.0'E");
});

it.each(['ais.csv', 'ais.json'])('hands %s to the network by its address, unread', async (name) => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: `file:///${name}`, name, size: 40_000_000 }] });
  const upload = jest.fn(async () => ({
    status: 200,
    data: { stored: 400_000, repeated: 0, unknown: 0, skipped: 0, problems: [] },
  }));
  await open('ops', '/vessels/import', {
    adapter: (config) => (config.url === '/positions' ? upload : adapterFor(w))(config),
  });
  await tap('Choose a file');
  await sees('400,000');
  expect(upload.mock.lastCall[0].data.uri).toBe(`file:///${name}`);
});
