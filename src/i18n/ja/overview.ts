import type { overview as en } from '../en/overview';

export const overview: typeof en = {
  title: '全体を見る',
  zoomOut: '縮小',
  zoomIn: '拡大',
};
