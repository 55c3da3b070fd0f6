export const lateStart = {
  title: "Before you started",
  subtitle: "Recording began at {{time}}",
  arrestRecognized: "Arrest recognised",
  setsClock: "Sets the clock",
  earlierBy: "{{duration}} earlier",
  alreadyDone: "Already done",
  timeUnknown: "Time unknown",
  notKnown: "Earlier, time unknown",
  earlier: "One minute earlier, {{subject}}",
  later: "One minute later, {{subject}}",
  empty: {
    title: "Nothing reported yet",
    message: "Shocks and doses added here count towards the prompts",
  },
};
