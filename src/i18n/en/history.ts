export const history = {
  today: "Today",
  yesterday: "Yesterday",
  noCpr: "no CPR",
  open: "Open",
  inProgress: "In progress",
  empty: { title: "No sessions yet", message: "Sessions you end are kept on this phone." },
  unreadable: {
    section: "Cannot be read",
    title: "This record cannot be read",
    subtitle: "It has been left untouched",
    message:
      "It may be damaged, or saved by a newer version of CodeTempo. It has been left untouched: update or reopen the app to try again.",
  },
};
