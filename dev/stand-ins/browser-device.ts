import type { Device } from '../../src/device/device';
import fileTypes from '../../src/device/file-types.json';
import { askInDialog } from './browser-alert';
import { BrowserDatePicker } from './browser-date-picker';
import { chooseFile, download, print } from './browser-files';

/** Enough of a phone to try the app's screens in a browser. */
export const browserDevice: Device = {
  storage: {
    getAllKeys: async () => Object.keys(localStorage),
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  pickFile: chooseFile,
  onFileOpened: () => () => {},
  shareFile: ({ kind, name, text }) => download(`${name}.${fileTypes[kind].extension}`, text),
  shareText: (text) => download('message.txt', text),
  sharePdf: ({ html }) => print(html),
  ask: askInDialog,
  announce: (message) => console.info(`Screen reader: ${message}`),
  DateTimePicker: BrowserDatePicker,
  setAppearance: (_theme, backgroundColor) =>
    Object.assign(document.body.style, { backgroundColor }),
  keepAwake: () => () => {},
  onLeaveForeground(listener) {
    const tellIfHidden = () => document.hidden && listener();
    document.addEventListener('visibilitychange', tellIfHidden);
    return () => document.removeEventListener('visibilitychange', tellIfHidden);
  },
  language: () => new Intl.Locale(navigator.language).language,
  now: () => new Date(),
  newId: () => crypto.randomUUID(),
  newSeed: () => Math.floor(Math.random() * 2 ** 32),
};
