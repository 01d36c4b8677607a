import type { crash as en } from '../en/crash';

export const crash: typeof en = {
  title: '画面を表示できませんでした',
  message: 'データは端末に残っています。\n書き出しておくと安心です。',
};
