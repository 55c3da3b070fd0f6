export const common = {
  appName: "CodeTempo",
  back: "Back",
  next: "Next",
  close: "Close",
  cancel: "Cancel",
  delete: "Delete",
  log: "Log",
  positionSeparator: "of",
  listSeparator: ", ",
  labeledValue: "{{label}}: {{value}}",
  seconds: "{{value}} s",
  minutes: "{{value}} min",
  date: "{{day}} {{month}} {{year}}",
  monthNames: "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec",
  tabs: {
    home: "Home",
    protocols: "Protocols",
    drugs: "Drugs",
    history: "History",
    settings: "Settings",
  },
  inputErrors: {
    empty: "Fill this in first.",
    notWholeNumber: "Enter a whole number, in digits.",
    outOfRange: "Enter a value from {{min}} to {{max}} {{unit}}.",
    tooLong: "The limit is {{maxLength}} characters. Remove {{excessLength}} to save this.",
  },
  discard: {
    title: "Discard what you typed?",
    message: "It has not been saved.",
    confirm: "Discard",
  },
  toasts: {
    saveFailed: {
      title: "Could not save",
      message: "Retrying. Is the phone full?",
    },
    loadFailed: {
      title: "Could not open saved sessions",
      message: "Nothing was deleted. You can start a session now, and reopen the app later.",
    },
    exportFailed: {
      title: "Export failed",
      message: "Check that the phone has free space, then try again.",
    },
    linkFailed: {
      title: "Could not open the link",
      message: "Search for the DOI in a browser instead.",
    },
    eventLimit: {
      title: "Not logged: this session is full",
      message: "It holds {{maxEventCount}} entries, all kept. End it and start another.",
    },
  },
  recovery: {
    title: "This screen stopped working",
    message: "Your records are not affected.",
    sessionMessage: "The session is still running, with its clock, sounds and record.",
    reload: "Reload screen",
  },
};
