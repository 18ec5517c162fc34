import { type Ref, useImperativeHandle, useRef, useState } from "react";
import { WebView } from "react-native-webview";

export type ChartHostHandle = { postMessage(json: string): void };

export type ChartHostProps = {
  ref: Ref<ChartHostHandle>;
  html: string;
  backgroundColor: string;
  onMessage(json: string): void;
};

/** Runs the renderer page. When the system ends the page's process, a new WebView replaces it. */
export function NativeChartHost({ ref, html, backgroundColor, onMessage }: ChartHostProps) {
  const webViewRef = useRef<WebView>(null);
  const [instanceKey, setInstanceKey] = useState(0);
  const replaceWebView = () => setInstanceKey((key) => key + 1);
  useImperativeHandle(ref, () => ({ postMessage: (json) => webViewRef.current?.postMessage(json) }), []);

  return (
    <WebView
      key={instanceKey}
      ref={webViewRef}
      source={{ html }}
      style={{ backgroundColor }}
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={replaceWebView}
      onRenderProcessGone={replaceWebView}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      contentInsetAdjustmentBehavior="never"
      setBuiltInZoomControls={false}
      textInteractionEnabled={false}
      textZoom={100}
      accessibilityLabel="Chart"
    />
  );
}
