import { ExpoRoot } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { AlarmOverlay } from "@/anchor/components/AlarmOverlay";
import { ErrorBoundary } from "@/shell/ErrorBoundary";
import { routeContext } from "@/shell/routeContext";
import { StartupGate } from "@/shell/StartupGate";

type Props = { started: Promise<void> };

function Screens() {
  // A remounted router would open the launch link again, which may be the screen that failed.
  const [location, setLocation] = useState<string>();
  return (
    <ErrorBoundary onReset={() => setLocation("/")}>
      <ExpoRoot context={routeContext} location={location} />
    </ErrorBoundary>
  );
}

/** The root component of every entry point. `started` is the result of startApplication. */
export function Root({ started }: Props) {
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StartupGate started={started}>
          <Screens />
        </StartupGate>
        <AlarmOverlay />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
