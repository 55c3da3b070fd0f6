/** A bedside monitor looks the same in both themes. */
export const MONITOR_COLORS = {
  screen: "#060A14",
  text: "#FFFFFF",
  secondaryText: "#A9B6CC",
  ecg: "#4ADE80",
  pressure: "#FCA5A5",
  spo2: "#7DD3FC",
  etco2: "#FACC15",
};
