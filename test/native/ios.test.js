import {parse as parseOpenStepPlist} from '@bacons/xcode/json';
import {parse as parseXmlPlist} from 'plist';

import {listAttributes, parseXml, readBytes, readText} from './projectFiles.js';
import {name as appName} from '../../app.json';
import {version} from '../../package.json';

const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'pt-BR', 'zh-Hans', 'ja'];
const PURPOSE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSBluetoothPeripheralUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const infoPlist = parseXmlPlist(readText('ios/Snugpoint/Info.plist'));
const {objects, rootObject} = parseOpenStepPlist(
  readText('ios/Snugpoint.xcodeproj/project.pbxproj'),
);
const project = objects[rootObject];
const target = objects[project.targets[0]];

const getObjects = ids => ids.map(id => objects[id]);

const listResources = () => {
  const {files} = getObjects(target.buildPhases).find(({isa}) => isa === 'PBXResourcesBuildPhase');
  return getObjects(files).map(({fileRef}) => objects[fileRef]);
};

describe('Info.plist', () => {
  it('has purpose strings for Bluetooth and photos only', () => {
    expect(Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual(
      PURPOSE_KEYS,
    );
  });

  it('declares one scene with SceneDelegate', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
        ],
      },
    });
  });

  it('opens JSON and firmware documents', () => {
    expect(infoPlist.CFBundleDocumentTypes).toMatchObject([
      {LSItemContentTypes: ['public.json'], LSHandlerRank: 'Alternate'},
      {LSItemContentTypes: ['com.snugpoint.firmware'], LSHandlerRank: 'Owner'},
    ]);
  });

  it('maps the .toolfw extension to the firmware type', () => {
    expect(infoPlist.UTExportedTypeDeclarations).toMatchObject([
      {
        UTTypeIdentifier: 'com.snugpoint.firmware',
        UTTypeTagSpecification: {'public.filename-extension': ['toolfw']},
      },
    ]);
  });

  it('receives a copy of an opened document', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  it('registers the icon font', () => {
    expect(infoPlist.UIAppFonts).toEqual(['MaterialDesignIcons.ttf']);
  });

  it('supports landscape on phones', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  it('follows the system appearance', () => {
    expect(infoPlist).not.toHaveProperty('UIUserInterfaceStyle');
  });

  it('has light status bar text', () => {
    expect(infoPlist).toMatchObject({
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
      UIViewControllerBasedStatusBarAppearance: false,
    });
  });
});

describe.each(LANGUAGES)('language %s', language => {
  const path = `Snugpoint/${language}.lproj/InfoPlist.strings`;

  it('translates every purpose string', () => {
    const keys = Array.from(
      readText(`ios/${path}`).matchAll(/^"(NS\w+)" = "[^"]+";$/gm),
      ([, key]) => key,
    );

    expect(keys).toEqual(PURPOSE_KEYS);
  });

  it('is bundled with the target', () => {
    const {children} = listResources().find(({name}) => name === 'InfoPlist.strings');

    expect(getObjects(children)).toContainEqual(expect.objectContaining({name: language, path}));
    expect(project.knownRegions).toContain(language);
    expect(infoPlist.CFBundleLocalizations).toContain(language);
  });
});

describe('privacy manifest', () => {
  const privacyManifest = parseXmlPlist(readText('ios/Snugpoint/PrivacyInfo.xcprivacy'));

  it('is a resource of the target', () => {
    expect(listResources().map(({path}) => path)).toContain('Snugpoint/PrivacyInfo.xcprivacy');
  });

  it.each([
    ['FileTimestamp', 'C617.1'],
    ['UserDefaults', 'CA92.1'],
    ['SystemBootTime', '35F9.1'],
    ['DiskSpace', 'E174.1'],
  ])('declares %s with reason %s', (category, reason) => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: [reason],
    });
  });

  it('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('Xcode project', () => {
  it('has the version of package.json in both configurations', () => {
    const configurations = getObjects(objects[target.buildConfigurationList].buildConfigurations);

    expect(configurations.map(({buildSettings}) => buildSettings.MARKETING_VERSION)).toEqual([
      version,
      version,
    ]);
  });

  it('has a scheme that references only existing targets', () => {
    const scheme = parseXml('ios/Snugpoint.xcodeproj/xcshareddata/xcschemes/Snugpoint.xcscheme');
    const targetIds = listAttributes(scheme, 'BuildableReference').map(
      reference => reference.BlueprintIdentifier,
    );

    expect([...new Set(targetIds)]).toEqual(project.targets);
  });

  it('has a 1024 px icon in RGB without an alpha channel', () => {
    const png = readBytes('ios/Snugpoint/Images.xcassets/AppIcon.appiconset/AppIcon.png');
    const header = {width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25]};

    expect(header).toEqual({width: 1024, height: 1024, colorType: 2});
  });
});

describe('SceneDelegate', () => {
  const [, sceneDelegate] = readText('ios/Snugpoint/AppDelegate.swift').split(
    'class SceneDelegate',
  );

  it.each([
    ['attaches the window to the scene', 'UIWindow(windowScene: windowScene)'],
    ['shares the window with AppDelegate', 'appDelegate.window = window'],
    ['mounts the registered component', `withModuleName: "${appName}"`],
    ['passes the launch URL', 'launchOptions[.url] = url'],
    ['forwards later URLs', 'RCTLinkingManager.application('],
  ])('%s', (_, expectedSource) => {
    expect(sceneDelegate).toContain(expectedSource);
  });
});

describe('Podfile', () => {
  it('sets up the Bluetooth permission handler', () => {
    const lines = readText('ios/Podfile').split('\n');

    expect(lines).toContain("require_node_script('react-native-permissions/scripts/setup.rb')");
    expect(lines).toContain("setup_permissions(['Bluetooth'])");
  });
});
