import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef } from "react";

import type { ChartHostProps } from "@/platform/chartHost";

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (json) => parent.postMessage(json, "*") };</script>`;

/** The WebView's stand-in: a sandboxed frame, which has the same opaque origin. */
export function ChartFrame({ ref, html, backgroundColor, onMessage }: ChartHostProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const page = useMemo(() => html.replace("<head>", `<head>${BRIDGE_SCRIPT}`), [html]);
  const handleMessage = useEffectEvent(onMessage);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (json) => frameRef.current?.contentWindow?.postMessage(json, "*") }),
    [],
  );

  useEffect(() => {
    const listener = (event: MessageEvent<string>) => {
      if (event.source === frameRef.current?.contentWindow) handleMessage(event.data);
    };
    window.addEventListener("message", listener);
    return () => window.removeEventListener("message", listener);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title="Chart"
      name="chart"
      sandbox="allow-scripts"
      srcDoc={page}
      style={{ width: "100%", height: "100%", border: 0, backgroundColor }}
    />
  );
}
