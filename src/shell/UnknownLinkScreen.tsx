import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { showToast } from "@/ui/toast";

/** Leads a link that matches no route to the chart. */
export function UnknownLinkScreen() {
  useFocusEffect(
    useCallback(() => {
      router.dismissTo("/");
      showToast("Leadline couldn’t open that link");
    }, []),
  );
  return null;
}
