export const assessmentSteps = {
  assessResponse: { title: "Is the patient responsive?" },
  assessPulse: {
    title: "Is there breathing and a pulse?",
    body: "Check for 10 s at most. Gasping is not normal breathing.",
  },
  assessRhythm: {
    title: "Is the rhythm shockable?",
    warning: "Start CPR now, and attach the defibrillator.",
  },
  assessRate: {
    title: "What is the heart rate?",
    body: "Attach the monitor and record a 12-lead ECG.",
  },
  foundShockable: {
    title: "Shockable cardiac arrest",
    body: "Shock as soon as you can. Keep compressing while the defibrillator charges.",
  },
  foundNonShockable: {
    title: "Non-shockable cardiac arrest",
    body: "Continue CPR, and give epinephrine as early as possible.",
  },
  foundRespiratoryArrest: {
    title: "Give 1 breath every 6 s",
    body: "Add naloxone if opioids are suspected.",
    question: "Recheck every 2 min",
  },
  foundBradycardia: {
    title: "Bradycardia with a pulse",
    body: "The rhythm itself typically causes symptoms under 50/min.",
  },
  foundNormalRate: {
    title: "The rate is normal",
    body: "Keep monitoring, read the 12-lead ECG, and look for another cause.",
  },
  foundTachycardia: {
    title: "Tachycardia with a pulse",
    body: "The rhythm itself typically causes symptoms from 150/min.",
  },
};
