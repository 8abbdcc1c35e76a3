import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS, Linking, Platform } from 'react-native';
import { adapterFor } from '../../dev/fake/adapter';
import { createFake } from '../../dev/fake/fake';
import { EMAILS } from '../../dev/harness/business';
import { createApp } from '../src/createApp';
import { phone } from '../src/platform/phone';

configure({ asyncUtilTimeout: 15_000 });

/** The API fake of the test that is running. */
export const w = {};

beforeEach(async () => {
  // The whole app runs on real timers here, so lists, animations and live events also update between steps.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await AsyncStorage.clear();
  Object.assign(w, await createFake());
});

// The snapshot's throttle cannot be cancelled, and its last timer would keep Jest's worker from exiting.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 1000)));

/** Starts the phone app against the fake, as if a link to `path` had opened it. */
export function startApp(path = '/', parts) {
  Linking.getInitialURL.mockResolvedValue(`outturn:/${path}`);
  const App = createApp({
    ...phone,
    apiUrl: 'https://outturn.test',
    adapter: adapterFor(w),
    openSocket: w.openSocket,
    ...parts,
  });
  render(<App />);
}

export const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
export const seesNo = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export async function tap(...names) {
  for (const name of names) {
    const control = await waitFor(
      () => screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1),
    );
    await act(async () => void fireEvent.press(control));
  }
}

export async function type(fields) {
  for (const [label, text] of Object.entries(fields)) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
  }
}

export async function signIn(who) {
  await type({ 'E-mail address': EMAILS[who] });
  await type({ Passcode: await w.mailbox.passcodeFor(EMAILS[who], () => tap('Send passcode')) });
}

export async function open(who, path, parts) {
  startApp(path, parts);
  await signIn(who);
}

const actionSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation(() => {});

export async function chooseFromMenu(button, option) {
  await tap(button);
  if (Platform.OS === 'android') return tap(option);
  const [{ options }, onChoose] = actionSheet.mock.lastCall;
  return act(async () => onChoose(options.indexOf(option)));
}

export async function pickDate(label, date) {
  await tap(new RegExp(`^${label}: `));
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  await act(async () => picker.onValueChange({}, new Date(`${date}T12:00`)));
  if (Platform.OS === 'ios') await tap('Done');
}
