import { ExpoRoot } from "expo-router";
import { Suspense, use } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { AlarmOverlay } from "@/anchor/components/AlarmOverlay";
import { ErrorBoundary } from "@/shell/ErrorBoundary";
import { routeContext } from "@/shell/routeContext";

type Props = { started: Promise<void> };

function Screens({ started }: Props) {
  use(started);
  return <ExpoRoot context={routeContext} />;
}

/** The root component of every entry point. `started` is the result of startApplication. */
export function Root({ started }: Props) {
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary>
          <Suspense>
            <Screens started={started} />
          </Suspense>
        </ErrorBoundary>
        <AlarmOverlay />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
