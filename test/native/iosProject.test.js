import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { version as appVersion } from '../../package.json';
import {
  listFiles,
  listFontNames,
  readPlist,
  readPngHeader,
  readText,
  resolvePath,
} from './projectFiles';

const ICON_DIRECTORY = 'ios/Tornante/Images.xcassets/AppIcon.appiconset';
const PLUG_INS_DIRECTORY_CODE = 13;

const projectText = readText('ios/Tornante.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(projectText);
const project = objects[rootObject];
const [app, extension] = project.targets.map(id => objects[id]);
const infoPlist = readPlist('ios/Tornante/Info.plist');
const podfile = readText('ios/Podfile');

/** Maps each file reference below a group to its path from the repository root. */
function listFileReferences(id, parentPath) {
  const { children, path: ownPath = '', sourceTree } = objects[id];
  const fullPath = path.posix.join(parentPath, ownPath);
  if (sourceTree !== '<group>' || ownPath === 'Pods') {
    return [];
  }
  return children
    ? children.flatMap(childId => listFileReferences(childId, fullPath))
    : [[id, fullPath]];
}

const filePaths = new Map(listFileReferences(project.mainGroup, 'ios'));

const findPhase = (target, isa) =>
  target.buildPhases.map(id => objects[id]).find(phase => phase.isa === isa);
const listPhaseFiles = (target, isa) =>
  findPhase(target, isa)
    .files.map(id => filePaths.get(objects[id].fileRef))
    .sort();
const listSettings = (owner, name) =>
  objects[owner.buildConfigurationList].buildConfigurations.map(id =>
    String(objects[id].buildSettings[name]),
  );

describe('the Xcode project', () => {
  test('defines every id that it refers to', () => {
    const ids = projectText.match(/\b[0-9A-F]{24}\b/g);

    expect(ids.filter(id => !(id in objects))).toEqual([]);
  });

  test('refers only to files that exist', () => {
    expect([...filePaths.values()].filter(filePath => !existsSync(resolvePath(filePath)))).toEqual(
      [],
    );
  });

  test('compiles every source file, and the activity attributes into both targets', () => {
    const appSources = [
      ...listFiles('ios/Tornante', /\.(swift|m)$/),
      'ios/RideActivity/RideActivityAttributes.swift',
    ];

    expect(listPhaseFiles(app, 'PBXSourcesBuildPhase')).toEqual(appSources.sort());
    expect(listPhaseFiles(extension, 'PBXSourcesBuildPhase')).toEqual(
      listFiles('ios/RideActivity', /\.swift$/).sort(),
    );
  });

  test('builds the widget extension and embeds it in the app', () => {
    const embedPhase = findPhase(app, 'PBXCopyFilesBuildPhase');

    expect(objects[objects[app.dependencies[0]].target]).toBe(extension);
    expect(objects[embedPhase.files[0]].fileRef).toBe(extension.productReference);
    expect(embedPhase.dstSubfolderSpec).toBe(PLUG_INS_DIRECTORY_CODE);
    expect(readPlist('ios/RideActivity/Info.plist').NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  test("nests the extension's bundle id under the app's", () => {
    expect(listSettings(app, 'PRODUCT_BUNDLE_IDENTIFIER')).toEqual(Array(2).fill('app.tornante'));
    expect(listSettings(extension, 'PRODUCT_BUNDLE_IDENTIFIER')).toEqual(
      Array(2).fill('app.tornante.RideActivity'),
    );
  });

  test('has the version of package.json', () => {
    expect(listSettings(project, 'MARKETING_VERSION')).toEqual([appVersion, appVersion]);
  });

  test('bundles the fonts and the privacy manifest', () => {
    expect(listPhaseFiles(app, 'PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining([
        ...listFiles('assets/fonts', /\.ttf$/),
        'ios/Tornante/PrivacyInfo.xcprivacy',
      ]),
    );
    expect(infoPlist.UIAppFonts.sort()).toEqual(listFontNames().sort());
  });

  test('targets the iOS version that react-native-zip-archive requires', () => {
    const podspec = readText('node_modules/react-native-zip-archive/RNZipArchive.podspec');
    const [, iosVersion] = podspec.match(/:ios, '([\d.]+)'/);

    expect(podfile).toContain(`platform :ios, '${iosVersion}'`);
    expect(listSettings(app, 'IPHONEOS_DEPLOYMENT_TARGET')).toEqual([iosVersion, iosVersion]);
  });
});

describe('Info.plist', () => {
  test('allows recording and a Live Activity on a locked phone', () => {
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: ['location'],
      NSSupportsLiveActivities: true,
    });
  });

  test('names a scene delegate that the app defines, as the iOS 27 SDK requires', () => {
    const [scene] =
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const className = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

    expect(readText(`ios/Tornante/${className}.swift`)).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  test('keeps AsyncStorage out of iCloud backup', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('allows portrait only', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  test.each([
    ['LocationWhenInUse', ['NSLocationWhenInUseUsageDescription']],
    ['LocationAlways', ['NSLocationAlwaysAndWhenInUseUsageDescription']],
    ['LocationAccuracy', ['NSLocationTemporaryUsageDescriptionDictionary', 'RecordRide']],
    ['Motion', ['NSMotionUsageDescription']],
  ])('explains %s, whose handler the Podfile compiles', (handlerName, keyPath) => {
    expect(podfile).toMatch(new RegExp(`setup_permissions\\(.*'${handlerName}'`));
    expect(infoPlist).toHaveProperty(keyPath, expect.stringContaining('Tornante'));
  });
});

test('the privacy manifest declares no tracking, and a reason for reading the free space', () => {
  const manifest = readPlist('ios/Tornante/PrivacyInfo.xcprivacy');

  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['E174.1']),
  });
});

test.each(JSON.parse(readText(`${ICON_DIRECTORY}/Contents.json`)).images)(
  'the $size icon at $scale has that size and no alpha channel',
  ({ filename, size, scale }) => {
    const sizePx = parseInt(size, 10) * parseInt(scale, 10);

    expect(readPngHeader(`${ICON_DIRECTORY}/${filename}`)).toEqual({
      width: sizePx,
      height: sizePx,
      hasAlpha: false,
    });
  },
);
