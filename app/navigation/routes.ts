import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { DrugId } from "../../src/drugs/drugs";
import type { RegimenId } from "../../src/drugs/regimens";
import type { ProtocolPosition } from "../../src/protocols/protocolPosition";
import type { ProtocolId } from "../../src/protocols/protocols";
import type { ScenarioId } from "../../src/record/megacodeRecord";
import type { EndTime } from "../../src/store/thunks/sessionThunks";

export type TabRoutes = Record<"Home" | "Protocols" | "Drugs" | "History" | "Settings", undefined>;

export type StackRoutes = {
  FirstLaunch: undefined;
  FirstQuickStart: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  LiveSession: undefined;
  SessionReview: { sessionId: string };
  Protocol: ProtocolPosition;
  ProtocolOverview: ProtocolPosition;
  DrugDetail: { drugId: DrugId; regimenId?: RegimenId };
  MegacodeSetup: undefined;
  MegacodeScore: { sessionId: string };
  QuickStart: undefined;
  References: { protocolId?: ProtocolId };
  Disclaimer: undefined;
  RhythmPicker: undefined;
  ShockPicker: { isSynchronized?: boolean };
  DrugPicker: undefined;
  CustomDose: undefined;
  Causes: undefined;
  Note: undefined;
  Timeline: undefined;
  EndSession: { endTime: EndTime };
  Deterioration: ProtocolPosition;
  Instructor: undefined;
  NextStudent: { scenarioId: ScenarioId };
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends StackRoutes {}
  }
}
