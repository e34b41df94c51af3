import {listAttributes, parseXml, readText} from './projectFiles.js';
import {name as appName} from '../../app.json';
import {version} from '../../package.json';

const parseManifest = sourceSet => parseXml(`android/app/src/${sourceSet}/AndroidManifest.xml`);

const manifest = parseManifest('main');
const appGradle = readText('android/app/build.gradle');
const mainActivity = readText('android/app/src/main/java/com/snugpoint/app/MainActivity.kt');

describe('permissions', () => {
  const permissions = listAttributes(manifest, 'uses-permission');

  it('are limited to Bluetooth, vibration, and location up to API 30', () => {
    expect(permissions.filter(({node}) => node !== 'remove')).toEqual([
      {
        name: 'android.permission.BLUETOOTH_SCAN',
        usesPermissionFlags: 'neverForLocation',
        targetApi: '31',
      },
      {name: 'android.permission.BLUETOOTH_CONNECT'},
      {name: 'android.permission.VIBRATE'},
      {name: 'android.permission.BLUETOOTH', maxSdkVersion: '30'},
      {name: 'android.permission.BLUETOOTH_ADMIN', maxSdkVersion: '30'},
      {name: 'android.permission.ACCESS_COARSE_LOCATION', maxSdkVersion: '30'},
      {name: 'android.permission.ACCESS_FINE_LOCATION', maxSdkVersion: '30'},
    ]);
  });

  it.each([
    ['uses-permission-sdk-23', 'android.permission.ACCESS_COARSE_LOCATION'],
    ['uses-permission-sdk-23', 'android.permission.ACCESS_FINE_LOCATION'],
    ['uses-permission', 'android.permission.READ_EXTERNAL_STORAGE'],
    ['uses-permission', 'android.permission.WRITE_EXTERNAL_STORAGE'],
  ])("exclude a library's %s %s", (tagName, name) => {
    expect(listAttributes(manifest, tagName)).toContainEqual({name, node: 'remove'});
  });

  it('include INTERNET in a debug build', () => {
    expect(listAttributes(parseManifest('debug'), 'uses-permission')).toEqual([
      {name: 'android.permission.INTERNET'},
    ]);
  });

  it('exclude INTERNET from a release build', () => {
    expect(listAttributes(parseManifest('release'), 'uses-permission')).toEqual([
      {name: 'android.permission.INTERNET', node: 'remove'},
    ]);
  });
});

describe('activity', () => {
  const [activity] = listAttributes(manifest, 'activity');

  it('opens JSON and binary attachments', () => {
    const viewFilter = manifest.getElementsByTagName('intent-filter')[1];

    expect(listAttributes(viewFilter, '*')).toEqual([
      {name: 'android.intent.action.VIEW'},
      {name: 'android.intent.category.DEFAULT'},
      {scheme: 'content'},
      {mimeType: 'application/json'},
      {mimeType: 'application/octet-stream'},
    ]);
  });

  it('has a single instance', () => {
    expect(activity.launchMode).toBe('singleTask');
  });

  it('has no fixed orientation', () => {
    expect(activity).not.toHaveProperty('screenOrientation');
  });

  it.each(['orientation', 'screenSize', 'uiMode'])('is not recreated when %s changes', change => {
    expect(activity.configChanges.split('|')).toContain(change);
  });

  it('mounts the registered component', () => {
    expect(mainActivity).toContain(`getMainComponentName(): String = "${appName}"`);
  });

  it('installs the fragment factory before super.onCreate', () => {
    expect(mainActivity).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\).*super\.onCreate/s,
    );
  });

  it('clears the data of a repeated intent before super.onCreate', () => {
    expect(mainActivity).toMatch(
      /LAUNCHED_FROM_HISTORY.*savedInstanceState != null.*intent\.data = null.*super\.onCreate/s,
    );
  });
});

describe('application', () => {
  it('disables cloud backup', () => {
    expect(listAttributes(manifest, 'application')).toMatchObject([{allowBackup: 'false'}]);
  });

  it.each(['ic_launcher', 'ic_launcher_round'])('has an adaptive and monochrome %s', name => {
    const icon = parseXml(`android/app/src/main/res/mipmap-anydpi-v26/${name}.xml`);

    expect(Array.from(icon.getElementsByTagName('*'), ({tagName}) => tagName)).toEqual([
      'adaptive-icon',
      'background',
      'foreground',
      'monochrome',
    ]);
  });
});

describe('Gradle build', () => {
  it('has the version of package.json', () => {
    expect(appGradle.match(/versionName "(.+)"/)[1]).toBe(version);
  });

  it('signs a release with the release key only', () => {
    const [, releaseBuildType] = appGradle.match(/buildTypes \{.*?release \{(.*?)\}/s);

    expect(releaseBuildType.match(/signingConfig\b.*/g)).toEqual([
      'signingConfig = signingConfigs.findByName("release")',
    ]);
  });

  it('reads the signing credentials from a file that Git ignores', () => {
    expect(appGradle).toContain('rootProject.file("keystore.properties")');
    expect(readText('.gitignore')).toMatch(/^keystore\.properties$/m);
  });

  it('excludes the install referrer library', () => {
    expect(appGradle).toMatch(/^\s*exclude group: "com\.android\.installreferrer"$/m);
  });

  it.each(['edgeToEdgeEnabled', 'hermesEnabled', 'newArchEnabled'])('sets %s', name => {
    expect(readText('android/gradle.properties').split('\n')).toContain(`${name}=true`);
  });
});
