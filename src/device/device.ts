import type { ComponentType } from 'react';

/** Everything that the app asks of the phone. The entry point hands one in. */
export type Device = {
  storage: KeyValueStorage;

  /** Shows the system's file picker. Null when it is cancelled. */
  pickFile(): Promise<IncomingFile | null>;
  /** Reports each file that is tapped or shared to the app once, the one that launched it too. */
  onFileOpened(listener: (file: IncomingFile) => void): Stop;

  shareFile(file: OutgoingFile): Promise<ShareOutcome>;
  shareText(text: string): Promise<ShareOutcome>;
  /** Renders a page to an A4 PDF and offers it in the share sheet. Rejects if rendering fails. */
  sharePdf(page: PrintedPage): Promise<ShareOutcome>;

  /** Shows the system's alert, and gives the chosen value. Null when it is dismissed. */
  ask<Value extends string>(question: Question<Value>): Promise<Value | null>;
  /** Has the screen reader say `message`, if one is on. */
  announce(message: string): void;
  /** The system's picker. It is open for as long as it is rendered. */
  DateTimePicker: ComponentType<DateTimePickerProps>;

  /** Makes what the system draws, such as alerts and the ground behind screens, match the theme. */
  setAppearance(theme: 'system' | 'light' | 'dark', backgroundColor: string): void;
  keepAwake(): Stop;
  onLeaveForeground(listener: () => void): Stop;

  /** The code of the language that the phone prefers, such as "ja". */
  language(): string | null;
  now(): Date;
  newId(): string;
  /** A random unsigned 32-bit integer. */
  newSeed(): number;
};

export type Stop = () => void;

export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type IncomingFile = {
  /** In bytes, or null when the sender doesn't say. */
  size: number | null;
  /** Call it once: the phone's own copy of the file is removed afterwards. */
  read(): Promise<Uint8Array>;
};

type FileKind = 'table' | 'transfer' | 'csv';

/** `name` is safe as a file name, and has no extension: the kind decides that. */
export type OutgoingFile = { kind: FileKind; name: string; text: string };

/** `name` is as in `OutgoingFile`. `margin` is the same as the page's `@page` margin, in points. */
export type PrintedPage = { name: string; html: string; margin: number };

/** The share sheet doesn't tell whether anything was sent, only that it was shown. */
export type ShareOutcome = 'shown' | 'unavailable';

type Choice<Value> = { value: Value; label: string; destructive?: boolean };

export type Question<Value> = {
  title: string;
  message?: string;
  /** The likeliest first. Android's alert has room for two beside the dismiss button. */
  choices: [] | [Choice<Value>] | [Choice<Value>, Choice<Value>];
  dismissLabel: string;
};

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  /** What is being picked, for screen readers. */
  label: string;
  initial: Date;
  language: string;
  scheme: 'light' | 'dark';
  accentColor: string;
  doneLabel: string;
  cancelLabel: string;
  onPick(date: Date): void;
  onCancel(): void;
};
