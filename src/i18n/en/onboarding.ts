export const onboarding = {
  disclaimer: {
    name: "Disclaimer",
    title: "Before you start",
    audience: "CodeTempo is for trained healthcare professionals treating adults.",
    assists: {
      title: "It assists, you decide",
      message: "It does not replace training, certification or clinical judgement.",
    },
    unreviewed: {
      title: "Check your local protocol",
      message: "No clinician has reviewed the doses and steps in this app yet.",
    },
    independent: {
      title: "Independent",
      message: "Not affiliated with or endorsed by any resuscitation council or guideline body.",
    },
    privacy: {
      title: "Private",
      message: "No account. Records stay on this phone until you export them.",
    },
    accept: "Accept",
  },
  quickStart: {
    name: "Quick Start",
    position: "Quick Start · {{pageNumber}} of {{pageCount}}",
    skip: "Skip",
    practiceOnly: "Nothing in this guide is recorded",
    soundCheck: "Play a sound check",
    breathCheck: "Hear the breath tone",
    pages: {
      start: {
        title: "One tap starts the clock",
        body: "Tap the red button on Home, then Start CPR. Every tap after that is saved with its time, and Undo takes one back.",
      },
      rhythmCheck: {
        title: "Check every 2 minutes",
        body: "The timer turns amber and sounds. Pause CPR, and the rhythms are one tap away. For VF or pVT, the shock is the next tap.",
      },
      metronome: {
        title: "Metronome and rate",
        body: "Clicks play while CPR is on, even in silent mode, so media volume must be up. Tap the dashed tile six times with compressions to measure their rate.",
      },
      ccf: {
        title: "Keep pauses short",
        body: "CCF estimates the share of the arrest spent compressing, from the pauses you tap. Aim for at least 60%, and ideally over 80%.",
      },
      airway: {
        title: "Advanced airway",
        body: "Log the airway, and compressions run without pauses. Give one breath each time the ring empties, every 6 seconds.",
      },
      reminders: {
        title: "Drug reminders",
        body: "Log a dose and its clock starts. When the next is due you get a tone and a banner, or a notification if the app is in the background.",
      },
      protocols: {
        title: "Protocols and Megacode",
        body: "Protocols take you through one decision at a time, and log doses to the session. Megacode runs a practice scenario and scores it.",
      },
      debrief: {
        title: "Debrief and hand over",
        body: "End the session to see pauses, shocks and doses on one chart. Export it as a handover note or a CSV file.",
      },
    },
  },
};
