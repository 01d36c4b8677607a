import type { overview as en } from '../en/overview';

export const overview: typeof en = {
  title: '全体表',
  zoomOut: '縮小',
  zoomIn: '拡大',
};
