export const settings = {
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  /** Each in its own language, so that it can be found from the other. */
  languages: { ja: '日本語', en: 'English' },

  backup: 'Backup and new phone',
  exportAll: 'Export all data',
  exportAllDetail:
    "Your data isn't in the phone's cloud backup. This file is your backup, so keep it somewhere safe.",
  exportAllPrivate: 'The file holds member notes and forbidden pairs. Never send it to families.',
  transferFileName: (day: string) => `Hayashi Rota all data ${day}`,
  exporting: 'Making the file…',
  exportLacks: 'The file will be incomplete',
  exportLacksDetail: (what: string) => `It lacks what couldn't be loaded: ${what}.`,
  exportAnyway: 'Export anyway',
  importAll: 'Import all data',
  importAllDetail: 'Restore a backup, or bring over the data from your old phone.',

  received: 'Received tables',
  openFileDetail: "For when tapping a file doesn't open this app.",

  privacy: 'Privacy',
  privacyStatement:
    'This app collects nothing. It has no account and never goes online. Names and tables leave this phone only when you share them.',
};
