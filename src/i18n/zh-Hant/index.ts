import { answers } from "./answers";
import { arrestSteps } from "./arrestSteps";
import { assessmentSteps } from "./assessmentSteps";
import { bradycardiaDiagnosisSteps } from "./bradycardiaDiagnosisSteps";
import { bradycardiaTreatmentSteps } from "./bradycardiaTreatmentSteps";
import { causes } from "./causes";
import { circumstances } from "./circumstances";
import { common } from "./common";
import { cues } from "./cues";
import { drugs } from "./drugs";
import { events } from "./events";
import { history } from "./history";
import { home } from "./home";
import { megacode } from "./megacode";
import { onboarding } from "./onboarding";
import { postRoscSteps } from "./postRoscSteps";
import { protocols } from "./protocols";
import { regimens } from "./regimens";
import { review } from "./review";
import { scenarios } from "./scenarios";
import { session } from "./session";
import { settings } from "./settings";
import { sheets } from "./sheets";
import { strips } from "./strips";
import { tachycardiaNarrowSteps } from "./tachycardiaNarrowSteps";
import { tachycardiaTriageSteps } from "./tachycardiaTriageSteps";
import { tachycardiaWideSteps } from "./tachycardiaWideSteps";

export const zhHant = {
  answers,
  causes,
  circumstances,
  common,
  cues,
  drugs,
  events,
  history,
  home,
  megacode,
  onboarding,
  protocols,
  regimens,
  review,
  scenarios,
  session,
  settings,
  sheets,
  strips,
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
