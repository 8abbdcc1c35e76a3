import { may } from '@outturn/domain/access';
import { alertText } from '@outturn/domain/alerts/text';
import {
  getStateFromPath,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../account';
import { Row } from '../components/layout';
import { closeSheets } from '../components/Sheet';
import { toast } from '../components/Toasts';
import { useIsWide } from '../hooks/widths';
import { useWording } from '../i18n/wording';
import { usePushes } from '../push/PushService';
import { useRuntime } from '../runtime';
import { alertLook, useOpenAlert } from '../screens/alerts/AlertRow';
import { colour, fill } from '../theme';
import { ADDRESSES, areaOf, stackFor } from './addresses';
import { AREAS } from './areas';
import { RootStack } from './navigators';
import { SCREENS } from './screens';
import { Sidebar } from './Sidebar';

/** Where to open: where this user was when their session ended, the dashboard after someone else, or else the link. */
function startingState({ lastPlace, user }) {
  if (!lastPlace || lastPlace.link) return undefined;
  return lastPlace.userId === user.id ? lastPlace.state : { routes: [{ name: 'Home' }] };
}

export function Navigation() {
  const { platform, session } = useRuntime();
  const wording = useWording();
  const user = useUser();
  const isWide = useIsWide();
  const { left, right } = useSafeAreaInsets();
  const navigator = useNavigationContainerRef();
  const [initialState] = useState(() => startingState(session.store.getState()));
  const [linking] = useState(() => {
    const { link } = session.store.getState().lastPlace ?? {};
    return {
      prefixes: ['outturn://', platform.apiUrl],
      config: ADDRESSES,
      getStateFromPath: (path) =>
        navigator.isReady() ? getStateFromPath(path, ADDRESSES) : stackFor(path, user),
      ...(link && { getInitialURL: () => link }),
    };
  });
  const [route, setRoute] = useState(null);
  const [area, setArea] = useState('Dashboard');
  const screen = route?.name;

  const openAlert = useOpenAlert((name, params) => navigator.dispatch(StackActions.push(name, params)));
  const openArea = (name) => {
    navigator.dispatch(StackActions.popTo('Home', AREAS[name].isTab ? { screen: name } : undefined));
    if (!AREAS[name].isTab) navigator.navigate(name);
  };
  usePushes((alert) =>
    toast.alert({
      ...alertText(alert, wording),
      ...alertLook(alert),
      onOpen: () => (alert.targetId ? openAlert(alert) : openArea('Alerts')),
    }),
  );

  function notePlace() {
    const current = navigator.getCurrentRoute();
    setRoute(current);
    if (!route || !SCREENS[current?.name]?.isForm) setArea(areaOf(current?.name));
    if (session.store.getState().user)
      session.store.setState({ lastPlace: { userId: user.id, state: navigator.getRootState() } });
  }

  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      initialState={initialState}
      onReady={notePlace}
      onStateChange={() => {
        if (navigator.getCurrentRoute()?.key !== route?.key) closeSheets();
        notePlace();
      }}
      documentTitle={{
        formatter: (_options, route) => `${wording.t(`area.${areaOf(route?.name)}`)} · Outturn`,
      }}
    >
      <Row
        grow
        gap={0}
        align="stretch"
        style={{ paddingLeft: left, paddingRight: right, backgroundColor: colour.canvas }}
      >
        {isWide && (
          <Sidebar
            current={area}
            isCovered={Boolean(SCREENS[screen]?.isForm) && may(user, SCREENS[screen].may)}
            onOpen={openArea}
          />
        )}
        <View role="main" style={fill}>
          <RootStack />
        </View>
      </Row>
    </NavigationContainer>
  );
}
