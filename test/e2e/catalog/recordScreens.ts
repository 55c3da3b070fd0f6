import {
  BRADYCARDIA_SCRIPT,
  createLongArrestScript,
  REARREST_SCRIPT,
} from "../../../dev/samples/sampleScripts";
import {
  createEndedSession,
  DELAYED_CPR,
  LATE_START,
  RUNNING,
  SAMPLES,
  UNREADABLE,
  UNSCORED,
} from "./launchOptions";
import { openLastSession, openTab, swipeRowLeft, waitForText } from "./steps";

export const RECORD_SCREENS = {
  "history-class": [SAMPLES, openTab("history"), "history.views.training"],
  "dialog-delete": [SAMPLES, openLastSession, "common.delete"],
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
};
