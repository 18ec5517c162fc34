import { Component, type ReactNode } from "react";

import { FailureScreen } from "@/shell/FailureScreen";
import { closeAllSheets } from "@/ui/sheets";

type Props = { onReset?(): void; children: ReactNode };

/** Replaces only the screens. The anchor watch and the recording live outside React and keep running. */
export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  private readonly reset = () => {
    closeAllSheets();
    this.props.onReset?.();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        detail="Your spots are safe."
        action={{ label: "Back to the chart", onPress: this.reset }}
      />
    );
  }
}
