/** Loads the production entry point with the real adapters. Only the libraries' native halves are mocked. */
import { act, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { getLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { isTaskDefined } from "expo-task-manager";
import { BackHandler, Linking, Platform } from "react-native";

import { noticeState } from "@/about/noticeState";
import { apiClient } from "@/api/client";
import { getServices } from "@/platform/services";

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
jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), getLinkingURL: jest.fn() }));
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

const ACCEPTED_AT = "2027-06-05T12:00:00.000Z";

async function renderApp(): Promise<void> {
  const App = jest.mocked(registerRootComponent).mock.calls[0]?.[0] as () => React.JSX.Element;
  await renderAsync(<App />);
}

async function renderChart(): Promise<void> {
  noticeState.acceptedAt = ACCEPTED_AT;
  await renderApp();
  await screen.findByRole("button", { name: "Menu" });
}

/** iOS reports the launch link through expo-linking, and Android through React Native. */
function setLaunchUrl(url: string | null): void {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

async function receiveUrl(url: string): Promise<void> {
  await act(async () => jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url }));
}

beforeEach(() => setLaunchUrl(null));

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

describe("links", () => {
  const fileUrl = Platform.OS === "ios" ? "file:///Inbox/My%20trip.gpx" : "content://mail/attachments/7?name=a%2Fb";
  const emptyFileText = "The file is empty.";
  let openFile: jest.SpyInstance;

  beforeEach(() => {
    const emptyFile = { name: "trip.gpx", sizeBytes: 0, readBytes: async () => new Uint8Array() };
    openFile = jest.spyOn(getServices().files, "openFile").mockReset().mockReturnValue(emptyFile);
  });

  it("reads the file that launched the app, once, above the chart", async () => {
    setLaunchUrl(fileUrl);
    noticeState.acceptedAt = ACCEPTED_AT;
    await renderApp();
    await screen.findByText(emptyFileText);

    expect(openFile.mock.calls).toEqual([[fileUrl]]);
    expect(router.canGoBack()).toBe(true);
  });

  it("reads a file that is opened while the app runs", async () => {
    await renderChart();
    await receiveUrl(fileUrl);
    await screen.findByText(emptyFileText);

    expect(openFile.mock.calls).toEqual([[fileUrl]]);
  });

  it("shows the file that launched the app only after the first-run notice", async () => {
    setLaunchUrl(fileUrl);
    noticeState.acceptedAt = null;
    await renderApp();
    await screen.findByText(emptyFileText, { includeHiddenElements: true });
    expect(screen.queryByText(emptyFileText)).toBeNull();

    await act(async () => void (noticeState.acceptedAt = ACCEPTED_AT));
    expect(screen.getByText(emptyFileText)).toBeOnTheScreen();
  });

  it("shows the one chart for a link that leads nowhere", async () => {
    await renderChart();
    await receiveUrl("leadline://no-such-screen");

    expect(await screen.findByRole("button", { name: "Menu" })).toBeOnTheScreen();
    expect(screen.getAllByLabelText("Chart", { includeHiddenElements: true })).toHaveLength(1);
  });

  it("returns to the chart after the screen of the launch link failed", async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const system = getServices().system;
    const { appVersion } = system;
    // An object is not a valid child, so the About screen fails to render.
    Object.assign(system, { appVersion: Object.create(null) });
    setLaunchUrl("leadline://about");
    noticeState.acceptedAt = ACCEPTED_AT;
    await renderApp();
    fireEvent.press(await screen.findByRole("button", { name: "Back to the chart" }));

    expect(await screen.findByRole("button", { name: "Menu" })).toBeOnTheScreen();
    Object.assign(system, { appVersion });
  });
});
