import type { tableList as en } from '../en/table-list';

export const tableList: typeof en = {};
