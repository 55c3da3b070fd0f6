export const settings = {
  duringSession: "During a session",
  metronome: "Metronome",
  rate: "Rate",
  slower: "Slower",
  faster: "Faster",
  voice: "Voice announcements",
  reminderSound: "Reminder sound",
  keepAwake: "Keep screen awake",
  notificationsOff: {
    title: "Notifications are off",
    message: "Reminders show only inside the app",
  },
  noVoice: {
    title: "No offline English voice",
    message: "Add one in the phone's text-to-speech settings. Tones still sound.",
  },
  about: "About",
  privacy: {
    title: "Privacy",
    collection: {
      title: "Nothing is collected",
      message: "CodeTempo has no account, analytics, advertising or crash reporting.",
    },
    storage: {
      title: "Records stay on this phone",
      message:
        "Sessions and settings are left out of cloud backups. Anyone who can unlock the phone can read them, so type no names or patient numbers.",
    },
    sharing: {
      title: "You decide what leaves it",
      message:
        "An export goes only where you send it. The app removes its own copy of the file at the next launch.",
    },
    network: {
      title: "It works offline",
      message: "A reference opens in your browser. A label lookup sends only the drug's name.",
    },
    permissions: {
      title: "One permission",
      message:
        "Reminders are made on the phone, and can show a drug's name on the lock screen. The microphone is never used.",
    },
    deletion: {
      title: "Deleting is final",
      message:
        "Delete a session in History, or remove the app to delete them all. There is no other copy.",
    },
  },
  rateRange: "{{min}}–{{max}} per min",
};
