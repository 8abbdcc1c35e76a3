import { getRandomValues } from 'expo-crypto';

// Not randomUUID, which browsers offer only over HTTPS.
export const randomKey = () => getRandomValues(new Uint32Array(4)).join('-');
