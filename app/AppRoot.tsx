import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { EntryPressGuard } from "../components/session/EntryPressGuard";
import { AppearanceProvider } from "../components/ui/AppearanceProvider";
import { ConfirmationProvider } from "../components/ui/ConfirmationProvider";
import { PressGuardProvider } from "../components/ui/PressGuardProvider";
import { useServices } from "../src/services/ServicesContext";
import { RootNavigator } from "./navigation/RootNavigator";
import { RecoveryScreen } from "./RecoveryScreen";

export function AppRoot(): ReactElement {
  const { logFailure } = useServices();

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppearanceProvider>
        <PressGuardProvider>
          <ErrorBoundary FallbackComponent={RecoveryScreen} onError={logFailure}>
            <ConfirmationProvider>
              <RootNavigator />
            </ConfirmationProvider>
          </ErrorBoundary>
          <EntryPressGuard />
          <StatusBar style="auto" />
        </PressGuardProvider>
      </AppearanceProvider>
    </SafeAreaProvider>
  );
}
