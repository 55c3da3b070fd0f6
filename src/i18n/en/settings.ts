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
  privacy: "No account and no analytics. Records leave this phone only when you export them.",
};
