export const monitor = {
  simulated: "Lead II · simulated",
  show: "Show the monitor",
  close: "Close the monitor",
  rate: "Rate",
  noReading: "no reading",
  pause: "Pause",
  compressions: "ECG: large regular swings from compressions hide the rhythm",
  spikes: "pacing spikes with no complex after them",
};
