import { may } from '@outturn/domain/access';
import { getStateFromPath } from '@react-navigation/native';
import { AREAS } from './areas';
import { SCREENS, STACKED, TABS } from './screens';

const pathsOf = (screens) => Object.fromEntries(screens.map(([name, { path }]) => [name, path]));

export const ADDRESSES = {
  initialRouteName: 'Home',
  screens: { Home: { screens: pathsOf(TABS) }, ...pathsOf(STACKED) },
};

export const areaOf = (screen) =>
  Object.keys(AREAS).find((name) => AREAS[name].path === SCREENS[screen]?.path.split('/')[0]) ?? 'Dashboard';

/** The screen at an address, above those that lead to it: a form closes to its record, and that to its list. */
export function stackFor(address, user) {
  const state = getStateFromPath(address, ADDRESSES);
  const [home, opened] = state?.routes ?? [];
  if (!opened) return state;

  const leadsToIt = ([, { path, may: permission = 'readOperations' }]) =>
    SCREENS[opened.name].path.startsWith(`${path}/`) && may(user, permission);
  const toRoute = ([name, { path }]) => ({
    name,
    ...(path.endsWith(':id') && { params: { id: opened.params.id } }),
  });
  const tabs = TABS.filter(leadsToIt).map(toRoute);
  return {
    routes: [
      { ...home, ...(tabs.length > 0 && { state: { routes: tabs } }) },
      ...STACKED.filter(leadsToIt).map(toRoute),
      opened,
    ],
  };
}
