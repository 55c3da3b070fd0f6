import { execFileSync } from "node:child_process";

let android;
let ios;

beforeAll(() => {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const output = execFileSync(process.execPath, command, {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  ({ android, ios } = JSON.parse(output)._internal.modResults);
});

function getAndroidPermissions({ isBlocked }) {
  return android.manifest.manifest["uses-permission"]
    .filter(({ $: attributes }) => (attributes["tools:node"] === "remove") === isBlocked)
    .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""))
    .sort();
}

it("requests only the Android permissions that the app uses", () => {
  expect(getAndroidPermissions({ isBlocked: false })).toEqual([
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "SCHEDULE_EXACT_ALARM",
    "USE_EXACT_ALARM",
    "VIBRATE",
  ]);
});

it("blocks the unused default permissions", () => {
  expect(getAndroidPermissions({ isBlocked: true })).toEqual([
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

it("turns Android's cloud backup off", () => {
  expect(android.manifest.manifest.application[0].$["android:allowBackup"]).toBe("false");
});

it("declares Android's playback service", () => {
  expect(android.manifest.manifest.application[0].service).toMatchObject([
    { $: { "android:foregroundServiceType": "mediaPlayback" } },
  ]);
});

it("raises Android's storage cap", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "100",
  });
});

it("plays audio in the background on iOS", () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(["audio"]);
});

it("has the time-sensitive entitlement and no push entitlement", () => {
  expect(ios.entitlements).toEqual({
    "com.apple.developer.usernotifications.time-sensitive": true,
  });
});

it("declares a scene on iOS", () => {
  expect(
    ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication,
  ).toHaveLength(1);
});

it.each(["fontScale", "density", "fontWeightAdjustment"])(
  "keeps Android's activity across a change of %s",
  (expected) => {
    const [activity] = android.manifest.manifest.application[0].activity;
    expect(activity.$["android:configChanges"].split("|")).toContain(expected);
  },
);
