import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { EntryParams } from "../../components/entry/useSheetEntry";
import type { CircumstanceId } from "../../src/clinical/findings";
import type { DrugId } from "../../src/drugs/drugs";
import type { RegimenId } from "../../src/drugs/regimens";
import type { AlgorithmId } from "../../src/protocols/algorithms";
import type { ProtocolId } from "../../src/protocols/protocols";
import type { DoseData } from "../../src/record/eventData";
import type { ScenarioId } from "../../src/record/megacodeRecord";
import type { ProtocolPosition } from "../../src/record/sessionRecord";

export type TabRoutes = Record<"Home" | "Protocols" | "Drugs" | "History" | "Settings", undefined>;

export type StackRoutes = {
  FirstLaunch: undefined;
  FirstQuickStart: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  LiveSession: undefined;
  SessionReview: { sessionId: string };
  /** With no `position`, it shows the one in the open session's record. */
  Protocol: { position?: ProtocolPosition };
  Algorithm: { algorithmId: AlgorithmId; position?: ProtocolPosition };
  DrugDetail: { drugId: DrugId; regimenId?: RegimenId };
  MegacodeSetup: { scenarioId: ScenarioId } | undefined;
  Monitor: undefined;
  PracticeSetup: undefined;
  RhythmDrill: undefined;
  MegacodeScore: { sessionId: string };
  QuickStart: undefined;
  References: { protocolId?: ProtocolId };
  Disclaimer: undefined;
  Privacy: undefined;
  RhythmPicker: EntryParams;
  Stability: undefined;
  ShockPicker: EntryParams & { isSynchronized?: boolean };
  Energy: EntryParams & { isSynchronized: boolean };
  DrugPicker: EntryParams;
  CustomDose: EntryParams;
  Amount: EntryParams & { dose: DoseData };
  Airway: EntryParams;
  Causes: { listId: "causes" | "circumstances" | "history" };
  Circumstance: { circumstanceId: CircumstanceId };
  Note: EntryParams;
  Vitals: EntryParams;
  Etco2: EntryParams;
  Pacing: EntryParams;
  Progress: { viewId: "summary" | "timeline" };
  Fluid: EntryParams;
  BloodResult: EntryParams;
  Correction: { eventId: string };
  MissedEntry: { isReported: boolean };
  LateStart: undefined;
  EndSession: undefined;
  ArrestDetails: undefined;
  Deterioration: ProtocolPosition;
  Instructor: { showsRubric: boolean } | undefined;
  EndTraining: undefined;
  DoseChoice: EntryParams;
  Case: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends StackRoutes {}
  }
}
