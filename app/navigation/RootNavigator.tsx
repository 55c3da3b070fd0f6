import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { type ReactElement, useMemo, useState } from "react";
import { useAppSelector, useAppStore } from "../../src/store/hooks";
import { selectHasOpenSession } from "../../src/store/selectors/sessionSelectors";
import { selectOnboardingStep } from "../../src/store/selectors/settingsSelectors";
import { useTheme } from "../../src/ui/appearance";
import { TRANSITION_MS } from "../../src/ui/tokens";
import { DrugDetailScreen } from "../drugs/DrugDetailScreen";
import { EndTrainingSheet } from "../megacode/EndTrainingSheet";
import { InstructorSheet } from "../megacode/InstructorSheet";
import { MegacodeScoreScreen } from "../megacode/MegacodeScoreScreen";
import { MegacodeSetupScreen } from "../megacode/MegacodeSetupScreen";
import { MonitorScreen } from "../megacode/MonitorScreen";
import { FirstLaunchScreen } from "../onboarding/FirstLaunchScreen";
import { QuickStartScreen } from "../onboarding/QuickStartScreen";
import { CaseSheet } from "../practice/CaseSheet";
import { DoseChoiceSheet } from "../practice/DoseChoiceSheet";
import { PracticeSetupScreen } from "../practice/PracticeSetupScreen";
import { RhythmDrillScreen } from "../practice/RhythmDrillScreen";
import { AlgorithmScreen } from "../protocols/AlgorithmScreen";
import { DeteriorationSheet } from "../protocols/DeteriorationSheet";
import { ProtocolScreen } from "../protocols/ProtocolScreen";
import { AirwaySheet } from "../session/AirwaySheet";
import { AmountSheet } from "../session/AmountSheet";
import { ArrestDetailsSheet } from "../session/ArrestDetailsSheet";
import { BloodResultSheet } from "../session/BloodResultSheet";
import { CausesSheet } from "../session/CausesSheet";
import { CircumstanceSheet } from "../session/CircumstanceSheet";
import { CorrectionSheet } from "../session/CorrectionSheet";
import { CustomDoseSheet } from "../session/CustomDoseSheet";
import { DrugPickerSheet } from "../session/DrugPickerSheet";
import { EndSessionSheet } from "../session/EndSessionSheet";
import { EnergySheet } from "../session/EnergySheet";
import { Etco2Sheet } from "../session/Etco2Sheet";
import { FluidSheet } from "../session/FluidSheet";
import { LateStartSheet } from "../session/LateStartSheet";
import { LiveSessionScreen } from "../session/LiveSessionScreen";
import { MissedEntrySheet } from "../session/MissedEntrySheet";
import { NoteSheet } from "../session/NoteSheet";
import { PacingSheet } from "../session/PacingSheet";
import { ProgressSheet } from "../session/ProgressSheet";
import { RhythmPickerSheet } from "../session/RhythmPickerSheet";
import { SessionReviewScreen } from "../session/SessionReviewScreen";
import { ShockPickerSheet } from "../session/ShockPickerSheet";
import { StabilitySheet } from "../session/StabilitySheet";
import { VitalsSheet } from "../session/VitalsSheet";
import { DisclaimerScreen } from "../settings/DisclaimerScreen";
import { PrivacyScreen } from "../settings/PrivacyScreen";
import { ReferencesScreen } from "../settings/ReferencesScreen";
import type { StackRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackRoutes>();

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: "containedTransparentModal",
  // iOS ignores touches for the whole of a native fade, so a sheet animates itself.
  animation: "none",
  contentStyle: { backgroundColor: "transparent" },
};

/** A swipe must not close the Live Session under a gloved hand. */
const LIVE_SESSION_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  animationDuration: TRANSITION_MS,
  gestureEnabled: false,
};

const OPEN_SESSION_STATE = { routes: [{ name: "Tabs" }, { name: "LiveSession" }] };

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const store = useAppStore();
  const onboardingStep = useAppSelector(selectOnboardingStep);
  const [initialState] = useState(() =>
    selectHasOpenSession(store.getState()) ? OPEN_SESSION_STATE : undefined,
  );
  const containerTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: theme.isDark,
      colors: {
        ...DefaultTheme.colors,
        background: theme.page,
        card: theme.surface,
        border: theme.border,
      },
    }),
    [theme],
  );

  return (
    <NavigationContainer theme={containerTheme} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {onboardingStep === "disclaimer" && (
          <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
        )}
        {onboardingStep === "quickStart" && (
          <Stack.Screen name="FirstQuickStart" component={QuickStartScreen} />
        )}
        {onboardingStep === "complete" && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="LiveSession"
              component={LiveSessionScreen}
              options={LIVE_SESSION_OPTIONS}
            />
            <Stack.Screen name="SessionReview" component={SessionReviewScreen} />
            <Stack.Screen
              name="Protocol"
              component={ProtocolScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Algorithm" component={AlgorithmScreen} />
            <Stack.Screen name="DrugDetail" component={DrugDetailScreen} />
            <Stack.Screen name="MegacodeSetup" component={MegacodeSetupScreen} />
            <Stack.Screen name="MegacodeScore" component={MegacodeScoreScreen} />
            <Stack.Screen name="Monitor" component={MonitorScreen} options={LIVE_SESSION_OPTIONS} />
            <Stack.Screen name="PracticeSetup" component={PracticeSetupScreen} />
            <Stack.Screen name="RhythmDrill" component={RhythmDrillScreen} />
            <Stack.Screen name="QuickStart" component={QuickStartScreen} />
            <Stack.Screen name="References" component={ReferencesScreen} />
            <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Group screenOptions={SHEET_OPTIONS}>
              <Stack.Screen name="RhythmPicker" component={RhythmPickerSheet} />
              <Stack.Screen name="ShockPicker" component={ShockPickerSheet} />
              <Stack.Screen name="DrugPicker" component={DrugPickerSheet} />
              <Stack.Screen name="CustomDose" component={CustomDoseSheet} />
              <Stack.Screen name="Causes" component={CausesSheet} />
              <Stack.Screen name="Note" component={NoteSheet} />
              <Stack.Screen name="Stability" component={StabilitySheet} />
              <Stack.Screen name="Energy" component={EnergySheet} />
              <Stack.Screen name="Amount" component={AmountSheet} />
              <Stack.Screen name="Airway" component={AirwaySheet} />
              <Stack.Screen name="Circumstance" component={CircumstanceSheet} />
              <Stack.Screen name="Vitals" component={VitalsSheet} />
              <Stack.Screen name="Etco2" component={Etco2Sheet} />
              <Stack.Screen name="Pacing" component={PacingSheet} />
              <Stack.Screen name="Fluid" component={FluidSheet} />
              <Stack.Screen name="BloodResult" component={BloodResultSheet} />
              <Stack.Screen name="Correction" component={CorrectionSheet} />
              <Stack.Screen name="MissedEntry" component={MissedEntrySheet} />
              <Stack.Screen name="LateStart" component={LateStartSheet} />
              <Stack.Screen name="ArrestDetails" component={ArrestDetailsSheet} />
              <Stack.Screen name="Progress" component={ProgressSheet} />
              <Stack.Screen name="EndSession" component={EndSessionSheet} />
              <Stack.Screen name="Deterioration" component={DeteriorationSheet} />
              <Stack.Screen name="Instructor" component={InstructorSheet} />
              <Stack.Screen name="EndTraining" component={EndTrainingSheet} />
              <Stack.Screen name="DoseChoice" component={DoseChoiceSheet} />
              <Stack.Screen name="Case" component={CaseSheet} />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
