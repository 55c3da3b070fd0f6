import { buildRecord } from "../../../dev/samples/buildRecord";
import {
  BRADYCARDIA_SCRIPT,
  createLongArrestScript,
  REARREST_SCRIPT,
  REFRACTORY_VF_SCRIPT,
} from "../../../dev/samples/sampleScripts";

const EARLY_VF = "0:04 on, 0:40 off, 0:42 vf, 0:46 shock, 0:48 on";
const LATER_VF = `${EARLY_VF}, 2:48 off, 2:51 vf, 2:55 shock, 2:57 on, 3:20 epinephrine`;
const RUNNING = { session: { script: `${LATER_VF}, 3:55 rate 112`, duration: "3:56" } };
const WITH_PULSE = { session: { script: "0:10 pulse, 1:15 atropine", duration: "2:10" } };
const REMINDER_DUE = {
  session: { script: `${LATER_VF}, 4:05 airway, 5:00 rate 128`, duration: "7:00" },
};
const MAXED = {
  session: { script: `${LATER_VF}, 3:30 amiodarone, 3:50 amiodarone`, duration: "4:00" },
};
const STOPPED = createSession(
  `${LATER_VF}, 4:00 lidocaine, 4:57 off, 5:00 asystole, 5:10 stop`,
  "8:22",
);
const LATE_START = createSession(
  "-4:00 arrest, -4:00 on, -2:00 shock ?, ? epinephrine, 0:02 on",
  "2:00",
);
const PACED = createSession(
  "0:10 pulse, 0:20 completeBlock, 0:22 wideQrs, 0:25 unstable, 2:00 pacing 70 80 mechanical, 3:00 dopamineBradycardia 5 mcg/kg/min",
  "3:40",
);
const RATE_CONTROLLED = createSession(
  "0:10 pulse, 0:20 atrialFibrillation, 0:25 stable, 3:00 metoprolol 5 mg",
  "14:20",
);
const MEGACODE = { scenarioId: "sinusBradycardia", studentLabel: "Student 4" };
const MEGACODE_RUN = {
  session: { ...MEGACODE, script: "0:00 pulse, 0:50 atropine", duration: "1:20" },
};
const MEGACODE_ARREST = {
  session: {
    ...MEGACODE,
    script:
      "0:00 pulse, 0:50 atropine 0.1 mg, 1:30 stage 1, 1:35 on, 2:00 off, 2:02 pvt, 2:05 shock, 2:07 on",
    duration: "2:30",
  },
};
const UNSCORED = createEndedSession({
  ...MEGACODE,
  scenarioId: "refractoryVf",
  script: `${REFRACTORY_VF_SCRIPT}, 7:40 pea, 7:50 shock`,
});
const DELAYED_CPR = createEndedSession({
  script:
    "0:05 vf, 1:35 on, 2:20 off, 2:24 shock, 2:27 on, 4:27 off, 4:30 vf, 4:33 shock, 4:35 on, 5:00 epinephrine, 6:52 off, 7:00 rosc, 50:00 vitals 110 70 96 97",
  duration: "60:00",
});
const PRACTICE_RUN = createPractice("completeBlock", "0:00 pulse, 0:20 pacing 70 30", "0:25");
const SAMPLES = { query: "samples" };
const UNREADABLE = { ...SAMPLES, storage: { "session:damaged": "{" } };

function createEndedSession(options) {
  return {
    records: [buildRecord({ startedAt: "2027-01-09T05:20:00.000Z", outcome: "rosc", ...options })],
  };
}

function createSession(script, duration) {
  return { session: { script, duration } };
}

function createPractice(scenarioId, script, duration, isCoached = false) {
  return { session: { scenarioId, script, duration, practice: { seed: 1, isCoached } } };
}

/** Taps the last of the four choices, which comes just before Next. */
async function answerDrill({ page }) {
  await page.clock.fastForward(1000);
  await page.getByRole("button").nth(-2).click();
}

function pressKeys(keys) {
  return (app) => app.pressKeys(keys);
}

function tapText(text, role) {
  return (app) => app.tapControl(text, role);
}

function openLastSession(app) {
  return app.page.getByRole("button", { name: app.t("history.today") }).click();
}

function openTab(tabKey) {
  return (app) => app.tapControl(app.t(`common.tabs.${tabKey}`), "tab");
}

function typeText(labelKey, text) {
  return (app) => app.page.getByRole("textbox", { name: app.t(labelKey) }).fill(text);
}

/** The last-entry bar comes before the side panel's row for the same entry. */
function openTimeline(lastEntryTime) {
  return ({ page }) =>
    page
      .getByRole("button", { name: new RegExp(`^${lastEntryTime}`) })
      .first()
      .click();
}

function waitForText(textKey) {
  return (app) => app.page.getByText(app.t(textKey)).last().scrollIntoViewIfNeeded();
}

function openStep(protocolId, nodeId) {
  return [...openAlgorithm(protocolId), "algorithms.allSteps", `steps.${nodeId}.title`];
}

function openAlgorithm(protocolId) {
  return [
    openTab("protocols"),
    (app) =>
      app.tapControl(`${app.t("algorithms.name")}, ${app.t(`protocols.names.${protocolId}`)}`),
  ];
}

export async function swipeRowLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 200, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

const OPEN_GLUCAGON = [openTab("drugs"), tapText("Glucagon")];

const QUICK_START_PAGES = Array.from({ length: 8 }, (_, index) => [
  `quick-start-${index + 1}`,
  [{}, "onboarding.quickStart.name", ...Array(index).fill("common.next")],
]);

/** Each entry is the launch options followed by steps. A string step taps the button with that text key. */
export const SCREEN_CATALOG = {
  disclaimer: [{ isFreshInstall: true }],
  ...Object.fromEntries(QUICK_START_PAGES),
  "home-empty": [{}],
  "home-samples": [SAMPLES],
  "home-open-session": [REMINDER_DUE, "session.minimize"],
  "live-unknown": [{}, "home.start"],
  "live-running": [RUNNING],
  "live-reminder": [REMINDER_DUE],
  "live-two-reminders": [createSession(`0:04 on, 0:30 lidocaine 100 mg, 3:00 epinephrine`, "6:20")],
  "live-everything-due": [createSession(`${LATER_VF}, 4:05 airway, 6:50 off, 6:55 vf`, "7:02")],
  "live-on-hold": [
    createSession(
      `${LATER_VF}, 4:57 off, 5:00 shock, 5:02 on, 5:10 amiodarone, 5:20 access iv`,
      "5:52",
    ),
  ],
  "live-not-shockable": [createSession("0:03 on, 0:10 off, 1:50 nonShockable, 1:55 on", "1:58")],
  "live-hypothermia": [
    createSession(`${EARLY_VF}, 1:00 finding deepHypothermia, 2:48 off, 2:51 vf`, "2:54"),
  ],
  "live-stopped": [STOPPED],
  "live-vitals": [
    createSession(
      "0:10 pulse, 0:30 sinusBradycardia, 2:00 atropine, 2:10 vitals 78 46 38 95",
      "3:20",
    ),
  ],
  "live-pacing": [PACED],
  "live-rosc-vitals": [
    createSession(
      `${REFRACTORY_VF_SCRIPT}, 10:00 vitals 104 42 152 100, 10:30 norepinephrinePostRosc 0.1 mcg/kg/min`,
      "12:48",
    ),
  ],
  "live-longest-reminder": [
    {
      session: {
        script: "0:04 on, 50:00 lidocaine 100 mg, 61:00 pvt",
        duration: "62:00",
      },
    },
  ],
  "live-paused": [RUNNING, "session.cprActions.pause"],
  "live-shockable": [RUNNING, "session.cprActions.pause", "rhythms.vf.short"],
  "live-long-pause": [{ session: { script: `${LATER_VF}, 4:57 off`, duration: "5:13" } }],
  "live-first-dose": [{ session: { script: "0:03 on, 0:30 asystole", duration: "0:45" } }],
  "live-rosc": [{ session: { script: REFRACTORY_VF_SCRIPT, duration: "10:48" } }],
  "live-pulse": [WITH_PULSE],
  "live-idle": [{ session: { script: EARLY_VF, duration: "75:00" } }],
  "live-audio-stopped": [{ ...RUNNING, query: "fault=audio" }, waitForText("session.audioStopped")],
  "live-save-failed": [{ ...RUNNING, query: "fault=storage" }],
  "home-save-failed": [{ ...RUNNING, query: "fault=storage" }, "session.minimize"],
  "live-megacode": [MEGACODE_RUN],
  "sheet-rhythm": [RUNNING, "session.rhythm"],
  "sheet-shock": [RUNNING, "session.shock"],
  "sheet-shock-error": [
    RUNNING,
    "session.shock",
    "sheets.shock.otherEnergy",
    pressKeys("2000"),
    "prompts.logShock",
  ],
  "sheet-rhythm-pulse": [WITH_PULSE, "session.rhythm"],
  "sheet-rhythm-more": [WITH_PULSE, "session.rhythm", "sheets.rhythm.more"],
  "sheet-stability": [WITH_PULSE, "session.rhythm", "sheets.rhythm.labels.svt"],
  "sheet-amount": [RUNNING, "session.drug", "sheets.drug.amount"],
  "sheet-drug-conflict": [RATE_CONTROLLED, "session.drug"],
  "sheet-drug-infusion": [PACED, "session.drug", "sheets.drug.more"],
  "sheet-vitals": [
    WITH_PULSE,
    "measurements.vitals",
    pressKeys("78"),
    "sheets.keypad.next",
    pressKeys("46"),
  ],
  "sheet-pacing": [PACED, "session.pacing"],
  "sheet-airway": [REMINDER_DUE, "session.airway"],
  "sheet-circumstances": [RUNNING, "session.causes", "sheets.causes.lists.circumstances.tab"],
  "sheet-findings": [PACED, "session.causes", "sheets.causes.lists.history.tab"],
  "sheet-lipid": [
    createSession(`${EARLY_VF}, 1:00 finding localAnestheticToxicity`, "1:10"),
    "prompts.hints.localAnestheticToxicity.title",
  ],
  "sheet-summary": [
    createSession(
      `${LATER_VF}, 3:30 access iv, 3:40 etco2 22, 3:50 cause coronaryThrombosis, 4:00 amiodarone`,
      "4:42",
    ),
    openTimeline("04:00"),
    "review.summary",
  ],
  "sheet-drug": [MAXED, "session.drug"],
  "sheet-drug-pulse": [WITH_PULSE, "session.drug"],
  "sheet-custom-dose": [
    RUNNING,
    "session.drug",
    "sheets.drug.other",
    typeText("sheets.customDose.drugField", "lido"),
  ],
  "sheet-causes": [
    RUNNING,
    "session.causes",
    (app) =>
      app.tapControl(
        `${app.t("sheets.causes.statuses.suspected")}, ${app.t("causes.hypoxia.name")}`,
        "radio",
      ),
  ],
  "sheet-note": [RUNNING, "session.note"],
  "sheet-timeline-empty": [{}, "home.start", "session.nothingLogged"],
  "sheet-timeline": [RUNNING, openTimeline("03:20"), tapText("03:20"), "events.enteredInError"],
  "sheet-end": [createSession(`${LATER_VF}, 4:00 lidocaine, 4:57 off`, "8:22"), "session.end"],
  "sheet-end-time": [
    RUNNING,
    "session.end",
    (app) => app.tapControl("ROSC", "radio"),
    (app) => app.page.getByText(app.t("end.now")).click(),
  ],
  "sheet-end-no-arrest": [WITH_PULSE, "session.end"],
  "sheet-end-details": [STOPPED, "session.end", "end.details.title"],
  "sheet-correction": [RUNNING, openTimeline("03:20"), tapText("02:55")],
  "sheet-correction-reported": [LATE_START, "session.title", tapText("Epinephrine")],
  "sheet-missed": [RUNNING, openTimeline("03:20"), "sheets.missed.title"],
  "sheet-late-start-empty": [RUNNING, "session.title"],
  "sheet-late-start": [LATE_START, "session.title"],
  "sheet-blood": [RUNNING, "session.note", "sheets.blood.title", pressKeys("7.12")],
  "sheet-fluid": [RUNNING, "session.note", "sheets.fluid.title"],
  "dialog-idle": [createSession(EARLY_VF, "75:00"), "session.drug"],
  "sheet-stage": [MEGACODE_RUN, "scenarios.stages.sinusBradycardia.short"],
  "sheet-stage-cause": [
    MEGACODE_RUN,
    "scenarios.stages.sinusBradycardia.short",
    waitForText("scenarios.cases.sinusBradycardia.treatment"),
  ],
  "sheet-rubric": [MEGACODE_ARREST, tapText("Student 4")],
  "sheet-drug-megacode": [MEGACODE_ARREST, "session.drug"],
  "sheet-end-megacode": [MEGACODE_RUN, "session.end"],
  "live-megacode-pause": [MEGACODE_ARREST, "session.cprActions.pause"],
  monitor: [MEGACODE_RUN, "monitor.show"],
  "monitor-cpr": [MEGACODE_ARREST, "monitor.show"],
  "home-training": [MEGACODE_RUN, "session.minimize"],
  "history-class": [SAMPLES, openTab("history"), "history.views.training"],
  "sheet-getting-worse": [
    {},
    openTab("protocols"),
    "protocols.names.tachycardia",
    "protocols.gettingWorse",
  ],
  "dialog-pulse-lost": [
    WITH_PULSE,
    "session.drug",
    "drugs.contexts.arrest",
    tapText("1 mg Epinephrine"),
  ],
  "dialog-conflict": [RATE_CONTROLLED, "session.drug", "sheets.drug.amount"],
  "dialog-circumstance": [
    RUNNING,
    "session.causes",
    "sheets.causes.lists.circumstances.tab",
    (app) => app.tapControl(app.t("circumstances.cardiacSurgery.name"), "checkbox"),
  ],
  "dialog-extra-dose": [MAXED, "session.drug", tapText("150 mg")],
  "dialog-revert-airway": [REMINDER_DUE, "session.airwayModes.standard"],
  "dialog-replace-session": [RUNNING, "session.minimize", "home.start"],
  "dialog-discard": [
    RUNNING,
    "session.note",
    typeText("sheets.note.textField", "Family called"),
    "common.close",
  ],
  "dialog-delete": [SAMPLES, openLastSession, "common.delete"],
  protocols: [{}, openTab("protocols")],
  "algorithm-tachycardia": [RATE_CONTROLLED, "session.minimize", ...openAlgorithm("tachycardia")],
  "algorithm-bradycardia": [{}, ...openAlgorithm("bradycardia")],
  "algorithm-arrest": [RUNNING, "session.minimize", ...openAlgorithm("cardiacArrest")],
  "algorithm-post-rosc": [{}, ...openAlgorithm("postRosc")],
  "algorithm-all-steps": [
    {},
    ...openAlgorithm("postRosc"),
    "algorithms.allSteps",
    waitForText("steps.roscTemperature.title"),
  ],
  "protocol-start": [{}, openTab("protocols"), "protocols.names.tachycardia"],
  "protocol-rhythms": [
    WITH_PULSE,
    "session.minimize",
    ...openStep("tachycardia", "cardioversionRhythm"),
  ],
  "protocol-pacing": [
    PACED,
    "session.minimize",
    ...openStep("bradycardia", "bradySecondLine"),
    "answers.pacing.label",
  ],
  "protocol-weight-range": [{}, ...openStep("tachycardia", "ischemicVtCare")],
  "protocol-strips": [
    {},
    ...openStep("tachycardia", "tachyStability"),
    "answers.stable.label",
    "answers.narrowQrs.label",
  ],
  "protocol-criteria": [{}, ...openStep("bradycardia", "bradyCompromise")],
  "protocol-dose": [WITH_PULSE, "session.minimize", ...openStep("bradycardia", "atropineGive")],
  "protocol-shock": [WITH_PULSE, "session.minimize", ...openStep("tachycardia", "preexcitedAf")],
  "protocol-many-doses": [
    WITH_PULSE,
    "session.minimize",
    ...openStep("tachycardia", "afRateControl"),
  ],
  "protocol-conflict": [
    RATE_CONTROLLED,
    "session.minimize",
    ...openStep("tachycardia", "afRateControl"),
  ],
  "protocol-ruled-out": [PACED, "session.minimize", ...openStep("bradycardia", "atropineGive")],
  "protocol-logged": [
    WITH_PULSE,
    "session.minimize",
    ...openStep("tachycardia", "afProfile"),
    "answers.knownPreexcitation.label",
  ],
  "protocol-reading": [REMINDER_DUE, "common.tabs.protocols", "protocols.names.tachycardia"],
  "protocol-arrest": [
    createSession(`${LATER_VF}, 6:50 off, 6:55 vf`, "7:08"),
    "common.tabs.protocols",
    "protocols.names.cardiacArrest",
  ],
  "protocol-details": [{}, ...openStep("tachycardia", "svtVagal"), "protocols.details"],
  "protocol-block": [{}, ...openStep("bradycardia", "blockDropPattern")],
  "protocol-causes": [{}, ...openStep("cardiacArrest", "arrestCauses"), "causes.hypoxia.name"],
  "protocol-infusions": [{}, ...openStep("postRosc", "roscVasopressor")],
  "protocol-assessment": [
    WITH_PULSE,
    "session.minimize",
    "protocols.names.assessment",
    "answers.responsive.label",
    "answers.slowRate.label",
  ],
  drugs: [MAXED, "session.minimize", openTab("drugs")],
  "drugs-no-match": [{}, openTab("drugs"), typeText("drugs.searchLabel", "aspirin")],
  "drugs-search": [{}, openTab("drugs"), typeText("drugs.searchLabel", "VT")],
  "drug-by-weight": [{}, openTab("drugs"), tapText("Diltiazem")],
  "drug-detail": [{}, openTab("drugs"), tapText("Amiodarone")],
  "drug-long-dose": [{}, openTab("drugs"), tapText("Esmolol")],
  "drug-label-loading": [{}, ...OPEN_GLUCAGON, "drugs.viewLabel"],
  "drug-label": [
    {},
    ...OPEN_GLUCAGON,
    "drugs.viewLabel",
    (app) => app.page.getByText("Sample text").waitFor(),
  ],
  "drug-label-offline": [
    {},
    ...OPEN_GLUCAGON,
    (app) => app.page.context().setOffline(true),
    "drugs.viewLabel",
  ],
  "history-empty": [{}, openTab("history")],
  "history-quality": [UNREADABLE, openTab("history"), "history.views.patients"],
  "history-periods": [
    UNSCORED,
    openTab("history"),
    "history.views.patients",
    "history.periods.quarter",
  ],
  "history-misses": [
    DELAYED_CPR,
    openTab("history"),
    "history.views.patients",
    "review.targets.cpr",
  ],
  "review-focused": [DELAYED_CPR, openLastSession],
  "review-late-start": [
    createEndedSession({
      script: `${LATE_START.session.script}, 2:02 off, 2:06 rosc`,
      duration: "3:00",
    }),
    openLastSession,
  ],
  "review-no-arrest": [
    createEndedSession({ script: BRADYCARDIA_SCRIPT, duration: "9:05", outcome: null }),
    openLastSession,
  ],
  "review-episodes": [
    createEndedSession({ script: REARREST_SCRIPT, duration: "18:20" }),
    openLastSession,
    waitForText("review.care"),
  ],
  "history-swiped": [
    SAMPLES,
    openTab("history"),
    (app) => swipeRowLeft(app.page, app.getControl("Student 4")),
  ],
  "history-open-and-unreadable": [
    { ...UNREADABLE, ...RUNNING },
    "session.minimize",
    openTab("history"),
  ],
  review: [SAMPLES, openLastSession],
  "review-timeline": [SAMPLES, openLastSession, waitForText("events.cpr_start")],
  "review-rearrest": [
    createEndedSession({ script: REARREST_SCRIPT, duration: "18:20" }),
    openLastSession,
  ],
  "review-96-minutes": [
    createEndedSession({ ...createLongArrestScript(201), outcome: "terminated" }),
    openLastSession,
  ],
  "review-30-seconds": [
    createEndedSession({
      script: "0:02 on, 0:12 off, 0:14 vf, 0:17 shock, 0:25 rosc",
      duration: "0:30",
    }),
    openLastSession,
  ],
  "review-no-events": [createEndedSession({ duration: "0:12", outcome: null }), openLastSession],
  "review-unreadable": [UNREADABLE, openTab("history"), "history.unreadable.title"],
  "review-export-failed": [{ query: "samples&fault=export" }, openLastSession, "review.exportCsv"],
  "megacode-setup": [{}, "home.megacode"],
  "practice-setup": [{}, "home.megacode", "practice.title"],
  "practice-story": [createPractice("hypovolemicPea", "", "0:03")],
  "practice-pulse": [PRACTICE_RUN],
  "practice-cpr": [createPractice("refractoryVf", "0:04 on, 0:20 procedure clueRequest", "0:30")],
  "practice-coached": [createPractice("refractoryVf", "0:04 on, 0:25 off, 0:28 vf", "0:30", true)],
  "practice-over": [createPractice("refractoryVf", "", "3:10")],
  "practice-doses": [PRACTICE_RUN, "session.drug"],
  "practice-rhythms": [PRACTICE_RUN, "session.rhythm"],
  "practice-causes": [PRACTICE_RUN, "session.causes"],
  "practice-case": [PRACTICE_RUN, "practice.askForClues", "megacode.practice"],
  "practice-debrief": [
    createPractice(
      "unstableVt",
      "0:00 pulse, 0:24 monomorphicVt, 0:40 shock, 1:20 on, 1:30 off, 1:33 vf, 1:36 shock, 1:38 on",
      "2:00",
    ),
    "session.end",
    "practice.endAndDebrief",
  ],
  drill: [{}, "home.megacode", "drill.name"],
  "drill-answered": [{}, "home.megacode", "drill.name", answerDrill],
  "megacode-unscored": [UNSCORED, openLastSession],
  "megacode-score": [UNSCORED, openLastSession, "megacode.scoreNow"],
  "megacode-passed": [SAMPLES, openTab("history"), tapText("Student 4")],
  "megacode-not-passed": [SAMPLES, openTab("history"), tapText("Student 3")],
  settings: [{}, openTab("settings")],
  "settings-warnings": [{ query: "fault=notifications&fault=voice" }, openTab("settings")],
  "settings-references": [{}, openTab("settings"), "protocols.references.title"],
  "settings-privacy": [{}, openTab("settings"), "settings.privacy.title"],
  "settings-disclaimer": [{}, openTab("settings"), "onboarding.disclaimer.name"],
  recovery: [{ ...RUNNING, query: "fault=render" }, "session.minimize", openTab("history")],
};

export async function openScreen(app, screenName) {
  const [launchOptions, ...steps] = SCREEN_CATALOG[screenName];
  await app.openApp(launchOptions);
  for (const step of steps) {
    await (typeof step === "string" ? app.tapControl(app.t(step)) : step(app));
  }
  // Lets entrance transitions finish.
  await app.page.clock.runFor(50);
  await app.page.clock.fastForward(400);
}
