import { findPermissionErrors, mergePermissions } from '../androidPermissions';

const CAMERA_REQUEST = '<uses-permission android:name="CAMERA"/>';

describe('mergePermissions', () => {
  it('lists a permission that two manifests request once', () => {
    expect(mergePermissions([CAMERA_REQUEST, CAMERA_REQUEST])).toEqual(['CAMERA']);
  });

  it('reads an element that spans several lines', () => {
    const manifest = '<uses-permission\n android:maxSdkVersion="30"\n android:name="VIBRATE" />';
    expect(mergePermissions([manifest])).toEqual(['VIBRATE']);
  });

  it('omits a permission that another manifest removes', () => {
    const appManifest = '<uses-permission android:name="CAMERA" tools:node="remove"/>';
    expect(mergePermissions([appManifest, CAMERA_REQUEST])).toEqual([]);
  });
});

describe('findPermissionErrors', () => {
  it('reports an unexpected permission', () => {
    expect(findPermissionErrors(['CAMERA', 'VIBRATE'], ['VIBRATE'])).toEqual([
      'CAMERA is neither expected nor blocked in app.json',
    ]);
  });

  it('reports a missing permission', () => {
    expect(findPermissionErrors([], ['VIBRATE'])).toEqual([
      'VIBRATE is expected but not requested',
    ]);
  });
});
