import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { NoticeScreen } from "@/about/components/NoticeScreen";
import { noticeState } from "@/about/noticeState";
import { useTheme } from "@/ui/theme";
import { ToastHost } from "@/ui/ToastHost";

export function RootLayout() {
  const { name, colors } = useTheme();
  const isNoticeAccepted = useSnapshot(noticeState).acceptedAt !== null;
  return (
    <>
      {/* The status bar can only be white or black, and white would spoil night vision. */}
      <StatusBar style="dark" hidden={name === "night"} />
      <View style={[StyleSheet.absoluteFill, !isNoticeAccepted && styles.hidden]}>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
      </View>
      {!isNoticeAccepted && <NoticeScreen />}
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
