import { collection, read } from './requests';

export const ports = {
  ...collection('port', '/ports'),
  timeZones: () => read('timeZone', null, '/time-zones'),
};
