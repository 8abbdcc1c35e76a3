import { act, waitFor } from '@testing-library/react-native';
import { open, sees, tap, w } from '../../mobile/test/app';
import { createLocalPush } from './localPush';

it('registers, obeys the toggles except for critical alerts, and ends with the sign-in', async () => {
  const notify = jest.fn();
  const pushService = createLocalPush(notify);
  const { registration } = pushService;
  await open('viewerA', '/settings', { pushService, openSocket: () => pushService.listenTo(w.openSocket()) });
  await tap('Cargo update');
  await waitFor(() => expect(registration.prefs.cargo_update).toBe(false));
  expect((await w.viewerA.get('/me')).pushTokens).toEqual([registration.token]);

  await act(async () => {
    await w.make.cargoAt('loading');
    await w.make.tank({ name: 'T-9', balance: 96_000 });
  });
  expect(notify.mock.calls.map(([{ title }]) => title)).toEqual(['Tank T-9 is at 96%']);
  await tap('Tank T-9 is at 96%');
  await sees('96,000 bbl');

  await tap('Back', 'Sign out');
  await waitFor(() => expect(registration.token).toBeNull());
});
