export const storage = {
  notSaved: "Your latest changes aren't saved",
  notSavedAdvice: 'Keep the app open, free some space on the phone, then retry.',
  notLoaded: (what: string) => `Couldn't load ${what}`,
  notLoadedAdvice: 'Nothing has been deleted, and your new work is still saved.',
  stillFailing: "That didn't work",
  stillFailingAdvice: 'To be safe, use "Export all data" in Settings. Then try again later.',
  later: 'Later',
  everything: 'your saved data',
  members: 'the member list',
  settings: 'your settings',
  bookmarks: 'your place in Now and next',
};
