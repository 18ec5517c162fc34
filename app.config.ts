import type { ExpoConfig } from "expo/config";
import { type ConfigPlugin, withEntitlementsPlist, withGradleProperties, withInfoPlist } from "expo/config-plugins";

const BRAND_COLOR = "#0A6E8A";
const APPLICATION_ID = "app.leadline";
const GPX_TYPE_IDENTIFIER = "com.topografix.gpx";
/** Android's default of 6 MB holds about two long tracks. */
const ASYNC_STORAGE_SIZE_MB = 1024;
const BACKGROUND_LOCATION_TEXT =
  "Leadline uses your position to record your track and watch your anchor while the phone is locked.";

/** Apple grants this entitlement on application. Signing fails if it is declared without that grant. */
const hasCriticalAlerts = process.env.IOS_CRITICAL_ALERTS === "true";

const withAsyncStorageSize: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (mod) => {
    const key = "AsyncStorage_db_size_in_MB";
    const otherItems = mod.modResults.filter((item) => item.type !== "property" || item.key !== key);
    mod.modResults = [...otherItems, { type: "property", key, value: String(ASYNC_STORAGE_SIZE_MB) }];
    return mod;
  });

/** Removes background fetch and remote push, which the task manager and notifications plugins always add. */
const withoutUnusedCapabilities: ConfigPlugin = (baseConfig) => {
  const configWithoutFetch = withInfoPlist(baseConfig, (mod) => {
    const modes = mod.modResults.UIBackgroundModes;
    if (Array.isArray(modes)) mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch");
    return mod;
  });
  return withEntitlementsPlist(configWithoutFetch, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
};

const ios: ExpoConfig["ios"] = {
  bundleIdentifier: APPLICATION_ID,
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  entitlements: {
    "com.apple.developer.usernotifications.time-sensitive": true,
    ...(hasCriticalAlerts && { "com.apple.developer.usernotifications.critical-alerts": true }),
  },
  infoPlist: {
    NSLocalNetworkUsageDescription:
      "Leadline looks for your chartplotter on the boat's Wi-Fi to exchange waypoints, routes and nearby vessels.",
    NSBonjourServices: ["_signalk-http._tcp", "_signalk-https._tcp"],
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    // iOS then copies an opened file into the app's inbox, where it is readable without a security scope.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: "GPX file",
        CFBundleTypeRole: "Viewer",
        LSHandlerRank: "Alternate",
        LSItemContentTypes: [GPX_TYPE_IDENTIFIER],
      },
    ],
    UTImportedTypeDeclarations: [
      {
        UTTypeIdentifier: GPX_TYPE_IDENTIFIER,
        UTTypeDescription: "GPX file",
        UTTypeConformsTo: ["public.xml"],
        UTTypeTagSpecification: { "public.filename-extension": ["gpx"], "public.mime-type": ["application/gpx+xml"] },
      },
    ],
  },
};

const android: ExpoConfig["android"] = {
  package: APPLICATION_ID,
  adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_COLOR },
  permissions: [
    "android.permission.POST_NOTIFICATIONS",
    // Lets "GPS lost" arrive on time.
    "android.permission.SCHEDULE_EXACT_ALARM",
    // Lets the alarm channel bypass Do Not Disturb.
    "android.permission.ACCESS_NOTIFICATION_POLICY",
    // The task manager delivers fixes through persisted jobs.
    "android.permission.RECEIVE_BOOT_COMPLETED",
    "android.permission.VIBRATE",
    "android.permission.WAKE_LOCK",
    "android.permission.CHANGE_WIFI_MULTICAST_STATE",
  ],
  blockedPermissions: [
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
  ],
  intentFilters: [
    {
      action: "VIEW",
      category: ["DEFAULT", "BROWSABLE"],
      // Android has no registered type for GPX, so mail and messaging apps label it as XML or as bytes.
      data: ["application/gpx+xml", "application/gpx", "application/xml", "text/xml", "application/octet-stream"].map(
        (mimeType) => ({ scheme: "content", mimeType }),
      ),
    },
  ],
};

const config: ExpoConfig = {
  name: "Leadline",
  slug: "leadline",
  scheme: "leadline",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios,
  android,
  extra: { apiUrl: process.env.API_URL, hasCriticalAlerts },
  plugins: [
    ["expo-router", { root: "./src/app", sitemap: false }],
    ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BRAND_COLOR }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Leadline uses your position to show your boat on the chart, record tracks and watch your anchor.",
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_TEXT,
        locationAlwaysPermission: BACKGROUND_LOCATION_TEXT,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    // Without a white-on-transparent icon, Android shows a blank shape. The location service uses it too.
    [
      "expo-notifications",
      { icon: "./assets/splash-icon.png", color: BRAND_COLOR, sounds: ["./assets/anchor_alarm.wav"] },
    ],
    ["expo-audio", { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true }],
    ["expo-secure-store", { faceIDPermission: false }],
    // Signal K servers on a boat's network speak plain HTTP, and Android cannot allow that by address range.
    ["expo-build-properties", { android: { usesCleartextTraffic: true } }],
    "expo-localization",
    "react-native-map-link",
  ],
};

// A plugin that is applied here runs after those in `plugins`.
export default withoutUnusedCapabilities(withAsyncStorageSize(config));
