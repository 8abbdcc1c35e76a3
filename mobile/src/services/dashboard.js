import { read } from './requests';

export const dashboard = () => read('dashboard', null, '/dashboard');
