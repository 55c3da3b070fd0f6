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
    soundCheck: "Play a sound check",
    breathCheck: "Hear the breath tone",
    pages: {
      start: {
        title: "One tap starts the clock",
        body: "Then tap Start CPR. Each tap is saved with its time, and can be undone or corrected. If you arrived late, tap the title to add what came before.",
      },
      rhythmCheck: {
        title: "Check every 2 minutes",
        body: "The timer turns amber and sounds. Pause CPR, and the rhythms are one tap away. For VF or pVT, the shock is the next tap.",
      },
      metronome: {
        title: "Metronome and rate",
        body: "Clicks play during CPR, even in silent mode, at media volume. Tap the dashed tile with six compressions to measure their rate.",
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
        body: "Log a dose and its clock starts. The next one gets a tone and a row of its own, unless the record rules it out.",
      },
      protocols: {
        title: "Protocols and training",
        body: "Read an algorithm on one page, or answer it step by step: your answers go into the record. To train, run a Megacode or practise alone.",
      },
      debrief: {
        title: "Debrief and hand over",
        body: "Summary reads as a handover at any time. After End, see the targets and the chart, and export a code record to sign.",
      },
    },
    demo: "Demo · nothing is recorded",
  },
};
