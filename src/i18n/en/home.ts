export const home = {
  tagline: "Adult resuscitation assistant",
  start: "Start Live Session",
  startHint: "The clock starts when you tap",
  resume: "Resume session",
  resumeHint: "The clock is still running",
  startAnotherHint: "Ends the open session first",
  megacode: "Start Megacode",
  megacodeHint: "Practise or score a scenario",
  lastSession: "Last session",
  resumeTraining: "Resume training",
  resumeTrainingHint: "A simulated case is running",
};
