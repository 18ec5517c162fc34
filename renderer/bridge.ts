import type { AppMessage, RendererMessage } from "@/chart/messages";

declare const ReactNativeWebView: { postMessage(json: string): void };

export function sendMessage(message: RendererMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function subscribeToMessages(handleMessage: (message: AppMessage) => void): void {
  const handleEvent = (event: Event) => {
    if (event instanceof MessageEvent && typeof event.data === "string") handleMessage(JSON.parse(event.data));
  };
  // react-native-webview dispatches on `window` on iOS and on `document` on Android.
  window.addEventListener("message", handleEvent);
  document.addEventListener("message", handleEvent);
}
