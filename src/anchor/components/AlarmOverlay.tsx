/** The full-screen alarm. It is mounted above every screen, outside the router and the error boundary. */
export function AlarmOverlay() {
  return null;
}
