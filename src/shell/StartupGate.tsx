import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { FailureScreen } from "@/shell/FailureScreen";
import { restoreApplication } from "@/shell/startApplication";
import { LoadingState } from "@/ui/EmptyState";
import { useTheme } from "@/ui/theme";

type Props = { started: Promise<void>; children: ReactNode };

/** Outside React, because Android mounts a new root component for each activity of the same process. */
const retries = new WeakMap<Promise<void>, Promise<void>>();

/** Renders `children` once `started`, or a retry of it, has resolved. */
export function StartupGate({ started, children }: Props) {
  const { colors } = useTheme();
  const [attempt, setAttempt] = useState(retries.get(started) ?? started);
  const [status, setStatus] = useState<"loading" | "failed" | "ready">("loading");

  useEffect(() => {
    attempt.then(
      () => setStatus("ready"),
      (error) => {
        console.warn("start-up failed", error);
        setStatus("failed");
      },
    );
  }, [attempt]);

  function retryStartup() {
    const retry = restoreApplication();
    retries.set(started, retry);
    setAttempt(retry);
    setStatus("loading");
  }

  if (status === "ready") return children;
  if (status === "failed") {
    return (
      <FailureScreen
        title="Couldn’t open your saved spots"
        detail="Nothing has been deleted. If your phone is full, free up some space first."
        action={{ label: "Try again", onPress: retryStartup }}
      />
    );
  }
  return (
    <View style={[styles.loading, { backgroundColor: colors.background }]}>
      <LoadingState label="Opening Leadline…" />
    </View>
  );
}

const styles = StyleSheet.create({ loading: { flex: 1, justifyContent: "center" } });
