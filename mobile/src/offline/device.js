import AsyncStorage from '@react-native-async-storage/async-storage';

const OWNER = 'outturn.owner';
const UNSENT_SIGN_OUT = 'outturn.unsentSignOut';
export const SNAPSHOT = 'outturn.snapshot';

/** What the device keeps between starts, apart from the refresh token. */
export const device = {
  readOwner: async () => JSON.parse(await AsyncStorage.getItem(OWNER)),
  keepOwner: (user) => AsyncStorage.setItem(OWNER, JSON.stringify(user)),
  wipe: () => AsyncStorage.multiRemove([OWNER, SNAPSHOT]),
  hasUnsentSignOut: async () => Boolean(await AsyncStorage.getItem(UNSENT_SIGN_OUT)),
  setUnsentSignOut: (isUnsent) =>
    isUnsent ? AsyncStorage.setItem(UNSENT_SIGN_OUT, 'yes') : AsyncStorage.removeItem(UNSENT_SIGN_OUT),
};
