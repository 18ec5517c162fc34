import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { Component, type ReactNode } from "react";

import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { closeAllSheets } from "@/ui/sheets";

/** Replaces only the screens. The anchor watch and the recording live outside React and keep running. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  private readonly reset = () => {
    closeAllSheets();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen backLabel={null}>
        <EmptyState
          icon={LifeBuoy}
          title="Something went wrong"
          detail="Your spots are safe, and an anchor watch or a recording is still running."
          action={{ label: "Back to the chart", onPress: this.reset }}
        />
      </Screen>
    );
  }
}
