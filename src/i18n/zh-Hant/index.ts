import { algorithms } from "./algorithms";
import { answers } from "./answers";
import { arrestSteps } from "./arrestSteps";
import { assessmentSteps } from "./assessmentSteps";
import { bradycardiaDiagnosisSteps } from "./bradycardiaDiagnosisSteps";
import { bradycardiaTreatmentSteps } from "./bradycardiaTreatmentSteps";
import { causes } from "./causes";
import { circumstances } from "./circumstances";
import { common } from "./common";
import { confirmations } from "./confirmations";
import { cues } from "./cues";
import { drill } from "./drill";
import { drugs } from "./drugs";
import { end } from "./end";
import { events } from "./events";
import { findings } from "./findings";
import { history } from "./history";
import { holdReasons } from "./holdReasons";
import { home } from "./home";
import { lateStart } from "./lateStart";
import { measurements } from "./measurements";
import { megacode } from "./megacode";
import { monitor } from "./monitor";
import { onboarding } from "./onboarding";
import { postRoscSteps } from "./postRoscSteps";
import { practice } from "./practice";
import { prompts } from "./prompts";
import { protocols } from "./protocols";
import { regimens } from "./regimens";
import { review } from "./review";
import { rhythms } from "./rhythms";
import { scenarios } from "./scenarios";
import { session } from "./session";
import { settings } from "./settings";
import { sheets } from "./sheets";
import { strips } from "./strips";
import { summary } from "./summary";
import { tachycardiaNarrowSteps } from "./tachycardiaNarrowSteps";
import { tachycardiaTriageSteps } from "./tachycardiaTriageSteps";
import { tachycardiaWideSteps } from "./tachycardiaWideSteps";

export const zhHant = {
  algorithms,
  answers,
  causes,
  circumstances,
  common,
  confirmations,
  cues,
  drill,
  drugs,
  end,
  events,
  findings,
  history,
  holdReasons,
  home,
  lateStart,
  measurements,
  megacode,
  monitor,
  onboarding,
  practice,
  prompts,
  protocols,
  regimens,
  review,
  rhythms,
  scenarios,
  session,
  settings,
  sheets,
  strips,
  summary,
  steps: {
    ...arrestSteps,
    ...assessmentSteps,
    ...bradycardiaDiagnosisSteps,
    ...bradycardiaTreatmentSteps,
    ...postRoscSteps,
    ...tachycardiaNarrowSteps,
    ...tachycardiaTriageSteps,
    ...tachycardiaWideSteps,
  },
};
