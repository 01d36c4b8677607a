import type { day as en } from '../en/day';

export const day: typeof en = {};
