/** The permissions of a release build. docs/release.md gives the use of each. */
export const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'com.android.vending.BILLING',
];

function getPermissionNames(elements: string[]): string[] {
  return elements.flatMap((element) => /android:name="([^"]+)"/.exec(element)?.[1] ?? []);
}

/** Returns the permissions that remain after Gradle merges the XML documents `manifests`. */
export function mergePermissions(manifests: string[]): string[] {
  const elements = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? []);
  const blockedNames = getPermissionNames(
    elements.filter((element) => element.includes('tools:node="remove"')),
  );
  return [...new Set(getPermissionNames(elements))].filter((name) => !blockedNames.includes(name));
}

export function findPermissionErrors(actualNames: string[], expectedNames: string[]): string[] {
  const unexpectedNames = actualNames.filter((name) => !expectedNames.includes(name));
  const missingNames = expectedNames.filter((name) => !actualNames.includes(name));
  return [
    ...unexpectedNames.map((name) => `${name} is neither expected nor blocked in app.json`),
    ...missingNames.map((name) => `${name} is expected but not requested`),
  ];
}
