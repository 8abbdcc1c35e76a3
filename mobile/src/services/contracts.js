import { collection } from './requests';

export const contracts = collection('contract', '/contracts');
