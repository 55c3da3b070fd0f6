import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { type ReactElement, useState } from "react";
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
import { IsPreloadedContext, PreloadBoundary } from "./preloading";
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
  const containerTheme = {
    ...DefaultTheme,
    dark: theme.isDark,
    colors: {
      ...DefaultTheme.colors,
      background: theme.page,
      card: theme.surface,
      border: theme.border,
    },
  };

  return (
    <NavigationContainer theme={containerTheme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => (
          <IsPreloadedContext value={state.preloadedRoutes.length > 0}>
            {children}
          </IsPreloadedContext>
        )}
      >
        {onboardingStep === "disclaimer" && (
          <Stack.Screen name="FirstLaunch" getComponent={() => FirstLaunchScreen} />
        )}
        {onboardingStep === "quickStart" && (
          <Stack.Screen name="FirstQuickStart" getComponent={() => QuickStartScreen} />
        )}
        {onboardingStep === "complete" && (
          <>
            <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
            <Stack.Screen
              name="LiveSession"
              getComponent={() => LiveSessionScreen}
              layout={({ children }) => <PreloadBoundary>{children}</PreloadBoundary>}
              options={LIVE_SESSION_OPTIONS}
            />
            <Stack.Screen name="SessionReview" getComponent={() => SessionReviewScreen} />
            <Stack.Screen
              name="Protocol"
              getComponent={() => ProtocolScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Algorithm" getComponent={() => AlgorithmScreen} />
            <Stack.Screen name="DrugDetail" getComponent={() => DrugDetailScreen} />
            <Stack.Screen name="MegacodeSetup" getComponent={() => MegacodeSetupScreen} />
            <Stack.Screen name="MegacodeScore" getComponent={() => MegacodeScoreScreen} />
            <Stack.Screen
              name="Monitor"
              getComponent={() => MonitorScreen}
              options={LIVE_SESSION_OPTIONS}
            />
            <Stack.Screen name="PracticeSetup" getComponent={() => PracticeSetupScreen} />
            <Stack.Screen name="RhythmDrill" getComponent={() => RhythmDrillScreen} />
            <Stack.Screen name="QuickStart" getComponent={() => QuickStartScreen} />
            <Stack.Screen name="References" getComponent={() => ReferencesScreen} />
            <Stack.Screen name="Disclaimer" getComponent={() => DisclaimerScreen} />
            <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
            <Stack.Group screenOptions={SHEET_OPTIONS}>
              <Stack.Screen name="RhythmPicker" getComponent={() => RhythmPickerSheet} />
              <Stack.Screen name="ShockPicker" getComponent={() => ShockPickerSheet} />
              <Stack.Screen name="DrugPicker" getComponent={() => DrugPickerSheet} />
              <Stack.Screen name="CustomDose" getComponent={() => CustomDoseSheet} />
              <Stack.Screen name="Causes" getComponent={() => CausesSheet} />
              <Stack.Screen name="Note" getComponent={() => NoteSheet} />
              <Stack.Screen name="Stability" getComponent={() => StabilitySheet} />
              <Stack.Screen name="Energy" getComponent={() => EnergySheet} />
              <Stack.Screen name="Amount" getComponent={() => AmountSheet} />
              <Stack.Screen name="Airway" getComponent={() => AirwaySheet} />
              <Stack.Screen name="Circumstance" getComponent={() => CircumstanceSheet} />
              <Stack.Screen name="Vitals" getComponent={() => VitalsSheet} />
              <Stack.Screen name="Etco2" getComponent={() => Etco2Sheet} />
              <Stack.Screen name="Pacing" getComponent={() => PacingSheet} />
              <Stack.Screen name="Fluid" getComponent={() => FluidSheet} />
              <Stack.Screen name="BloodResult" getComponent={() => BloodResultSheet} />
              <Stack.Screen name="Correction" getComponent={() => CorrectionSheet} />
              <Stack.Screen name="MissedEntry" getComponent={() => MissedEntrySheet} />
              <Stack.Screen name="LateStart" getComponent={() => LateStartSheet} />
              <Stack.Screen name="ArrestDetails" getComponent={() => ArrestDetailsSheet} />
              <Stack.Screen name="Progress" getComponent={() => ProgressSheet} />
              <Stack.Screen name="EndSession" getComponent={() => EndSessionSheet} />
              <Stack.Screen name="Deterioration" getComponent={() => DeteriorationSheet} />
              <Stack.Screen name="Instructor" getComponent={() => InstructorSheet} />
              <Stack.Screen name="EndTraining" getComponent={() => EndTrainingSheet} />
              <Stack.Screen name="DoseChoice" getComponent={() => DoseChoiceSheet} />
              <Stack.Screen name="Case" getComponent={() => CaseSheet} />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
