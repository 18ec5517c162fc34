/** Loads the production entry point with the real adapters. Only the libraries' native halves are mocked. */
import { act, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { isTaskDefined } from "expo-task-manager";
import { BackHandler, Platform } from "react-native";

import { noticeState } from "@/about/noticeState";
import { apiClient } from "@/api/client";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock("expo-constants", () => {
  const constants = jest.requireActual("expo-constants");
  const expoConfig = { scheme: "leadline", extra: { apiUrl: "https://api.leadline.test" } };
  return {
    ...constants,
    __esModule: true,
    default: { ...constants.default, executionEnvironment: "bare", expoConfig },
  };
});
jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));
jest.mock("expo-notifications", () => ({
  setNotificationHandler: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  PermissionStatus: { UNDETERMINED: "undetermined" },
  getPermissionsAsync: async () => ({ status: "undetermined" }),
}));
jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-webview", () => ({ WebView: jest.requireActual("react-native").View }));
jest.mock("@/shell/routeContext", () => ({
  routeContext: jest
    .requireActual("expo-router/build/testing-library/require-context-ponyfill")
    .default(`${process.cwd()}/src/app`),
}));

async function renderApp(): Promise<void> {
  const App = jest.mocked(registerRootComponent).mock.calls[0]?.[0] as () => React.JSX.Element;
  await renderAsync(<App />);
}

async function renderChart(): Promise<void> {
  noticeState.acceptedAt = "2027-06-05T12:00:00.000Z";
  await renderApp();
  await screen.findByRole("button", { name: "Menu" });
}

beforeAll(() => {
  jest.useFakeTimers();
  apiClient.defaults.adapter = () => new Promise(() => {});
  jest.requireActual("@/main");
});

it("defines the location task while the entry module is evaluated", () => {
  expect(isTaskDefined("leadline-location")).toBe(true);
});

it("takes the server's address from the app config", () => {
  expect(apiClient.defaults.baseURL).toBe("https://api.leadline.test");
});

it("shows the notice on first run", async () => {
  await renderApp();

  expect(await screen.findByText("Before you cast off")).toBeOnTheScreen();
});

it("loads the renderer page into the WebView", async () => {
  await renderChart();

  expect(screen.getByLabelText("Chart").props.source.html).toContain("Content-Security-Policy");
});

it("replaces the WebView when its process ends", async () => {
  await renderChart();
  const webView = screen.getByLabelText("Chart");
  fireEvent(webView, Platform.OS === "ios" ? "contentProcessDidTerminate" : "renderProcessGone");

  expect(screen.getByLabelText("Chart") === webView).toBe(false);
});

it("closes the top sheet on the hardware back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await renderChart();
  fireEvent.press(screen.getByRole("button", { name: "Measure" }));
  await screen.findByText("Tap the chart or a spot to start");
  await act(async () => void addEventListener.mock.lastCall?.[1]({ type: "hardwareBackPress", timeStamp: 0 }));

  expect(screen.queryByText("Tap the chart or a spot to start")).toBeNull();
});
