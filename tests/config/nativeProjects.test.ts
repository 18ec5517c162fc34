import { execFileSync } from "node:child_process";

import type { AndroidConfig } from "expo/config-plugins";

type IntrospectedConfig = {
  extra: { apiUrl: string };
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
      android: {
        manifest: AndroidConfig.Manifest.AndroidManifest;
        gradleProperties: AndroidConfig.Properties.PropertiesItem[];
      };
    };
  };
};

const config: IntrospectedConfig = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", API_URL: "https://api.example.com" },
  }),
);
const { ios, android } = config._internal.modResults;
const application = android.manifest.manifest.application?.[0];

test("the server address comes from API_URL", () => {
  expect(config.extra.apiUrl).toBe("https://api.example.com");
});

describe("Info.plist", () => {
  test("declares exactly the location and audio background modes", () => {
    expect(new Set(ios.infoPlist.UIBackgroundModes as string[])).toEqual(new Set(["location", "audio"]));
  });

  test("explains location and local network access in the app's own words, and nothing else", () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringContaining("anchor"),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining("locked"),
      NSLocationAlwaysUsageDescription: expect.stringContaining("locked"),
      NSLocalNetworkUsageDescription: expect.stringContaining("chartplotter"),
    });
  });

  test("allows Signal K discovery, and plain HTTP on the local network only", () => {
    expect(ios.infoPlist.NSBonjourServices).toEqual(["_signalk-http._tcp", "_signalk-https._tcp"]);
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test("opens GPX files", () => {
    expect(ios.infoPlist.CFBundleDocumentTypes).toMatchObject([{ LSItemContentTypes: ["com.topografix.gpx"] }]);
    expect(ios.infoPlist.UTImportedTypeDeclarations).toMatchObject([
      { UTTypeIdentifier: "com.topografix.gpx", UTTypeTagSpecification: { "public.filename-extension": ["gpx"] } },
    ]);
  });

  test("may query for outside navigation apps", () => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toContain("comgooglemaps");
  });
});

test("the iOS entitlements allow time-sensitive notifications and no remote push", () => {
  expect(ios.entitlements).toEqual({ "com.apple.developer.usernotifications.time-sensitive": true });
});

describe("Android manifest", () => {
  test("requests exactly the permissions in use", () => {
    const permissionNames = android.manifest.manifest["uses-permission"]
      ?.filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

    expect(permissionNames?.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NOTIFICATION_POLICY",
      "CHANGE_WIFI_MULTICAST_STATE",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
      "WAKE_LOCK",
    ]);
  });

  test("declares the service that keeps the alarm playing in the background", () => {
    expect(application?.service?.map(({ $ }) => $["android:foregroundServiceType"])).toContain("mediaPlayback");
  });

  test("declares a notification icon", () => {
    expect(application?.["meta-data"]?.map(({ $ }) => $["android:resource"])).toContain("@drawable/notification_icon");
  });

  test("allows plain HTTP for Signal K", () => {
    expect(application?.$["android:usesCleartextTraffic"]).toBe("true");
  });

  test("opens GPX files and leadline links", () => {
    const filters = application?.activity?.[0]?.["intent-filter"] ?? [];
    const data = filters.flatMap((filter) => filter.data ?? []).map(({ $ }) => $);

    expect(data).toContainEqual({ "android:scheme": "content", "android:mimeType": "application/gpx+xml" });
    expect(data).toContainEqual({ "android:scheme": "leadline" });
  });
});

test("Gradle raises the AsyncStorage size limit", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "1024",
  });
});
