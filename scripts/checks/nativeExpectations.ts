import type { FileExpectation } from './fileExpectation';

export const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const GRADLE_PROPERTIES_PATH = 'android/gradle.properties';
const RESOURCES_PATH = 'android/app/src/main/res';
const INFO_PLIST_PATH = 'ios/Fovea/Info.plist';
const ENTITLEMENTS_PATH = 'ios/Fovea/Fovea.entitlements';
const XCODE_PROJECT_PATH = 'ios/Fovea.xcodeproj/project.pbxproj';
const NOTIFEE_REPOSITORY_PATH = 'node_modules/@notifee/react-native/android/libs';
const APP_GROUP = '<string>group.app.fovea.mobile</string>';

/** What the generated projects must contain, by feature. */
export const NATIVE_EXPECTATIONS: Record<string, FileExpectation[]> = {
  'Name and identifiers': [
    {
      path: INFO_PLIST_PATH,
      includes: ['<key>CFBundleDisplayName</key> <string>Fovea</string>', '<string>fovea</string>'],
    },
    { path: XCODE_PROJECT_PATH, includes: ['PRODUCT_BUNDLE_IDENTIFIER = "app.fovea.mobile";'] },
    { path: `${RESOURCES_PATH}/values/strings.xml`, includes: ['name="app_name">Fovea<'] },
    { path: 'android/app/build.gradle', includes: ["applicationId 'app.fovea.mobile'"] },
    { path: APP_MANIFEST_PATH, includes: ['android:scheme="fovea"'] },
  ],
  'Icons and splash screen': [
    { path: 'ios/Fovea/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png' },
    { path: 'ios/Fovea/Images.xcassets/SplashScreenLogo.imageset/image.png' },
    { path: `${RESOURCES_PATH}/mipmap-anydpi-v26/ic_launcher.xml`, includes: ['<monochrome'] },
    {
      path: `${RESOURCES_PATH}/values/colors.xml`,
      includes: ['"splashscreen_background">#090A18'],
    },
    { path: `${RESOURCES_PATH}/drawable-xxxhdpi/notification_icon.png` },
  ],
  'Portrait only': [
    {
      path: INFO_PLIST_PATH,
      includes: ['OrientationPortrait'],
      excludes: ['OrientationLandscape'],
    },
    { path: APP_MANIFEST_PATH, includes: ['android:screenOrientation="portrait"'] },
  ],
  'Live Activity target': [
    { path: INFO_PLIST_PATH, includes: ['<key>NSSupportsLiveActivities</key> <true/>'] },
    {
      path: XCODE_PROJECT_PATH,
      includes: [
        'productType = "com.apple.product-type.app-extension";',
        'PRODUCT_BUNDLE_IDENTIFIER = "app.fovea.mobile.widgets";',
      ],
    },
    { path: 'ios/ExpoWidgetsTarget/index.swift', includes: ['WidgetLiveActivity()'] },
    { path: 'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements', includes: [APP_GROUP] },
    { path: ENTITLEMENTS_PATH, includes: [APP_GROUP] },
  ],
  'Background audio': [
    {
      path: INFO_PLIST_PATH,
      includes: ['<key>UIBackgroundModes</key> <array> <string>audio</string> </array>'],
    },
    {
      path: APP_MANIFEST_PATH,
      includes: ['ExpoVideoPlaybackService', 'android:foregroundServiceType="mediaPlayback"'],
    },
  ],
  'Notifee repository': [
    {
      path: GRADLE_PROPERTIES_PATH,
      includes: [`android.extraMavenRepos=[{"url":"../../${NOTIFEE_REPOSITORY_PATH}"}]`],
    },
    { path: `${NOTIFEE_REPOSITORY_PATH}/app/notifee/core/maven-metadata.xml` },
  ],
  'AsyncStorage size limit': [
    { path: GRADLE_PROPERTIES_PATH, includes: ['AsyncStorage_db_size_in_MB=512'] },
  ],
  'No Reanimated re-render of settled animations': [
    {
      path: 'package.json',
      includes: ['"staticFeatureFlags": { "FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS": false'],
    },
    {
      path: 'node_modules/react-native-reanimated/src/featureFlags/staticFlags.json',
      includes: ['"FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS"'],
    },
  ],
  'No Android backup': [{ path: APP_MANIFEST_PATH, includes: ['android:allowBackup="false"'] }],
  'No push entitlement': [{ path: ENTITLEMENTS_PATH, excludes: ['aps-environment'] }],
  'No iOS usage description': [{ path: INFO_PLIST_PATH, excludes: ['UsageDescription'] }],
};
