import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { Platform, View } from 'react-native';
import { useMay } from '../account';
import { Message } from '../components/Message';
import { useWording } from '../i18n/wording';
import { AreaHeader } from '../shells/headers';
import { colour, fill } from '../theme';
import { areaOf } from './addresses';
import { SCREENS, STACKED, TABS } from './screens';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

// A browser hides a covered screen, and a hidden FlashList mounts all its rows, so there it stays laid out.
const STACK_OPTIONS = {
  headerShown: false,
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

function ScreenFrame({ name, children }) {
  const { t } = useWording();
  const { may = 'readOperations', isForm } = SCREENS[name] ?? {};
  const isAllowed = useMay(may);
  return (
    <View
      inert={!useIsFocused()}
      style={[fill, !(isForm && isAllowed) && { backgroundColor: colour.canvas }]}
    >
      {isAllowed ? (
        children
      ) : (
        <View testID="forbidden">
          <AreaHeader title={t(`area.${areaOf(name)}`)} />
          <Message
            icon="lock-closed-outline"
            title={t('failure.unavailable')}
            text={t('refusal.forbidden')}
          />
        </View>
      )}
    </View>
  );
}

const framed = ({ route, children }) => <ScreenFrame name={route.name}>{children}</ScreenFrame>;

const Home = () => (
  <Tabs.Navigator
    backBehavior="fullHistory"
    screenOptions={{ headerShown: false }}
    screenLayout={framed}
    tabBar={(props) => <TabBar {...props} />}
  >
    {TABS.map(([name, { component }]) => (
      <Tabs.Screen key={name} name={name} component={component} />
    ))}
  </Tabs.Navigator>
);

export const RootStack = memo(function RootStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={framed}>
      <Stack.Screen name="Home" component={Home} />
      {STACKED.map(([name, { component }]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
});
