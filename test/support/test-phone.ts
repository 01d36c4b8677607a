import { act, useEffect } from 'react';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import type {
  DateTimePickerProps,
  Device,
  IncomingFile,
  OutgoingFile,
  PrintedPage,
  Question,
  ShareOutcome,
} from '../../src/device/device';

/** Text, bytes, or a file with behaviour of its own, such as one that can't be read. */
type FileContent = string | Uint8Array | IncomingFile;

export type TestPhone = ReturnType<typeof createTestPhone>;

// Counted across phones, so that two phones in one test never make the same id.
let idsMade = 0;
beforeEach(() => {
  idsMade = 0;
});

/** A phone that a test can watch and operate. The app is handed its `device`. */
export function createTestPhone({ language = 'en', storage = createMemoryStorage() } = {}) {
  const foregroundListeners = new Set<() => void>();
  const fileListeners = new Set<(file: IncomingFile) => void>();
  const filesTappedWhileClosed: IncomingFile[] = [];
  const alerts: { question: Question<string>; close(value: string | null): void }[] = [];
  const filePickers: ((file: IncomingFile | null) => void)[] = [];
  let seedsMade = 0;

  function share<Item>(sent: Item[], item: Item): ShareOutcome {
    if (!phone.canShare) return 'unavailable';
    sent.push(item);
    return 'shown';
  }

  const device: Device = {
    storage,
    pickFile: () => new Promise((close) => filePickers.push(close)),
    onFileOpened(listener) {
      filesTappedWhileClosed.splice(0).forEach((file) => listener(file));
      return listen(fileListeners, listener);
    },
    shareFile: async (file) => share(phone.sharedFiles, file),
    shareText: async (text) => share(phone.sharedTexts, text),
    async sharePdf(page) {
      if (!phone.canRenderPdf) throw new Error('The PDF could not be rendered');
      return share(phone.sharedPdfs, page);
    },
    ask: (question) => new Promise((close) => alerts.push({ question, close })),
    announce: (message) => phone.announcements.push(message),
    DateTimePicker(props) {
      useEffect(() => {
        phone.datePicker = props;
        return () => {
          phone.datePicker = null;
        };
      });
      return null;
    },
    setAppearance(theme) {
      phone.theme = theme;
    },
    keepAwake() {
      phone.isKeptAwake = true;
      return () => {
        phone.isKeptAwake = false;
      };
    },
    onLeaveForeground: (listener) => listen(foregroundListeners, listener),
    language: () => language,
    now: () => new Date(phone.clock),
    newId: () => `id-${++idsMade}`,
    newSeed: () => ++seedsMade,
  };

  const phone = {
    device,
    storage,

    // What a test may change at any time.
    clock: new Date('2026-07-18T09:00:00+09:00'),
    canShare: true,
    canRenderPdf: true,

    // What the app has done.
    sharedFiles: [] as OutgoingFile[],
    sharedTexts: [] as string[],
    sharedPdfs: [] as PrintedPage[],
    announcements: [] as string[],
    theme: 'system',
    isKeptAwake: false,
    datePicker: null as DateTimePickerProps | null,
    /** Every alert that waits for an answer, the one in front last. */
    get alerts() {
      return alerts.map(({ question }) => question);
    },
    get alert() {
      return alerts.at(-1)?.question ?? null;
    },

    /** Presses a button of the alert in front. */
    async answer(label: string) {
      const alert = alerts.pop();
      if (!alert) throw new Error(`No alert is open to answer with "${label}"`);
      const value = valueOfButton(alert.question, label);
      await act(async () => alert.close(value));
    },

    /** Chooses a file in the open file picker. Null cancels it. */
    async pickFile(content: FileContent | null) {
      const close = filePickers.pop();
      if (!close) throw new Error('No file picker is open');
      await act(async () => close(content === null ? null : incomingFile(content)));
    },

    /** Taps a file in another app. Before `launchApp`, that makes a cold start. */
    async tapFile(content: FileContent) {
      const file = incomingFile(content);
      if (fileListeners.size === 0) filesTappedWhileClosed.push(file);
      await act(async () => fileListeners.forEach((listener) => listener(file)));
    },

    /** Chooses a day or a time in the open date picker. Null cancels it. */
    async pickDate(date: Date | null) {
      const picker = phone.datePicker;
      if (!picker) throw new Error('No date picker is open');
      await act(async () => (date ? picker.onPick(date) : picker.onCancel()));
    },

    async leaveForeground() {
      await act(async () => foregroundListeners.forEach((listener) => listener()));
    },
  };
  return phone;
}

/** A second passes at each look at the clock, so long work pauses after its first step. */
export function slowDown(phone: TestPhone) {
  let time = phone.clock.getTime();
  Object.defineProperty(phone, 'clock', { get: () => new Date((time += 1000)) });
}

function listen<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

function incomingFile(content: FileContent): IncomingFile {
  if (typeof content === 'string') return incomingFile(new TextEncoder().encode(content));
  return 'read' in content ? content : { size: content.length, read: async () => content };
}

function valueOfButton({ title, choices, dismissLabel }: Question<string>, label: string) {
  const buttons = [...choices, { label: dismissLabel, value: null }];
  const button = buttons.find((candidate) => candidate.label === label);
  if (button) return button.value;
  const labels = buttons.map((candidate) => `"${candidate.label}"`).join(', ');
  throw new Error(`The alert "${title}" has no button "${label}", only ${labels}`);
}
