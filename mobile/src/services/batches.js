import { collection } from './requests';

export const batches = collection('batch', '/batches');
