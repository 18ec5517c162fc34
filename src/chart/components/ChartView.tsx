import { useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { useSessionToken } from "@/account/session";
import { useNetwork } from "@/api/networkState";
import { disconnectRenderer, receiveFromRenderer, sendToRenderer, subscribeToRenderer } from "@/chart/bridge";
import { type DefaultGestures, dispatchGesture } from "@/chart/gestures";
import type { RendererMessage } from "@/chart/messages";
import { RENDERER_HTML } from "@/chart/rendererHtml.generated";
import { rendererState } from "@/chart/rendererState";
import { useChartSummary } from "@/chart/summary";
import type { ChartHostHandle } from "@/platform/chartHost";
import { getServices } from "@/platform/services";
import { useHasPremium } from "@/premium/entitlement";
import { useSettings } from "@/settings/state";
import { useTheme } from "@/ui/theme";

function useRendererSettings(): void {
  const { loadCount } = useSnapshot(rendererState);
  const { isOnline } = useNetwork();
  const packId = useChartSummary()?.packId;
  const hasPremium = useHasPremium();
  const sessionToken = useSessionToken();
  const { name: theme } = useTheme();
  const { depthUnit, layers, shallowM, safetyM, palette, highlightRangeM } = useSettings();
  const { poi } = layers;
  const [relief, bathy, shading] = [
    hasPremium && layers.relief,
    hasPremium && layers.bathy,
    hasPremium && layers.shading,
  ];

  useEffect(() => {
    const appearance = {
      theme,
      depthUnit,
      layers: { poi, relief, bathy, shading },
      shallowM,
      safetyM,
      palette,
      highlightRangeM,
    };
    sendToRenderer({ type: "setAppearance", appearance });
  }, [loadCount, theme, depthUnit, poi, relief, bathy, shading, shallowM, safetyM, palette, highlightRangeM]);

  useEffect(() => {
    const source = { apiUrl: getServices().apiUrl, isOnline, packId, premiumToken: hasPremium ? sessionToken : null };
    sendToRenderer({ type: "setSource", source });
  }, [loadCount, isOnline, packId, hasPremium, sessionToken]);
}

export function ChartView(defaultGestures: DefaultGestures) {
  const { ChartHost } = getServices();
  const { colors } = useTheme();
  const hostRef = useRef<ChartHostHandle>(null);
  const handleMessage = useEffectEvent((message: RendererMessage) => dispatchGesture(message, defaultGestures));
  useRendererSettings();

  useEffect(() => {
    const unsubscribe = subscribeToRenderer((message) => handleMessage(message));
    return () => {
      unsubscribe();
      disconnectRenderer();
    };
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <ChartHost
        ref={hostRef}
        html={RENDERER_HTML}
        backgroundColor={colors.waterDeep}
        onMessage={(json) => receiveFromRenderer(json, (reply) => hostRef.current?.postMessage(reply))}
      />
    </View>
  );
}
