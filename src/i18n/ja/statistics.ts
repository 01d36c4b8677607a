import type { statistics as en } from '../en/statistics';

export const statistics: typeof en = {};
