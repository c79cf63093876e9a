import path from 'node:path';
import {
  listFiles,
  listFontNames,
  readBytes,
  readPngHeader,
  readText,
  readXml,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCES = `${MAIN_DIRECTORY}/res`;

const { manifest } = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const { application } = manifest;

function listPermissions(mergeRule) {
  return manifest['uses-permission']
    .filter(permission => permission['tools:node'] === mergeRule)
    .map(permission => permission['android:name'].replace('android.permission.', ''));
}

/** Every resource that the app defines, as 'type/name'. */
function listResources() {
  return listFiles(RESOURCES, /\.(xml|png)$/).flatMap(filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    const values = [...readText(filePath).matchAll(/<(string|color|style) name="(\w+)"/g)];
    return type === 'values'
      ? values.map(([, valueType, name]) => `${valueType}/${name}`)
      : [`${type}/${path.parse(filePath).name}`];
  });
}

describe('the manifest', () => {
  test('requests only what recording and sharing need', () => {
    expect(listPermissions(undefined).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'WAKE_LOCK',
    ]);
  });

  test('removes the storage and biometric permissions that libraries merge in', () => {
    expect(listPermissions('remove')).toEqual(
      expect.arrayContaining(['WRITE_EXTERNAL_STORAGE', 'USE_BIOMETRIC', 'USE_FINGERPRINT']),
    );
  });

  test('gives the background service the location type', () => {
    expect(application.service).toMatchObject({
      'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      'android:foregroundServiceType': 'location',
    });
  });

  test('keeps the activity in portrait and above the keyboard', () => {
    expect(application.activity).toMatchObject({
      'android:screenOrientation': 'portrait',
      'android:windowSoftInputMode': 'adjustResize',
    });
  });
});

test('excludes all data from cloud backup and none from a device transfer', () => {
  const rules = readXml(`${RESOURCES}/xml/data_extraction_rules.xml`)['data-extraction-rules'];

  expect(application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  expect(rules).toEqual({
    'cloud-backup': {
      exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
        domain,
        path: '.',
      })),
    },
  });
});

test('defines every resource that it refers to', () => {
  const resources = listResources();
  const sources = listFiles(MAIN_DIRECTORY, /\.(xml|kt)$/).map(readText);

  // Names that start with abc_ are AppCompat's.
  const references = [
    ...sources
      .join()
      .matchAll(/(?:@|[ (]R\.)(color|drawable|mipmap|string|style|xml)[/.](?!abc_)(\w+)/g),
  ].map(([, type, name]) => `${type}/${name}`);

  expect(references).toContain('drawable/ic_notification');
  expect(references.filter(reference => !resources.includes(reference))).toEqual([]);
});

test('never signs a release with the debug key', () => {
  const [releaseBuildType] = readText('android/app/build.gradle')
    .match(/buildTypes.*?release \{.*?\}/s)[0]
    .match(/release \{.*/s);

  expect(releaseBuildType).toContain('signingConfigs.findByName("release")');
  expect(releaseBuildType).not.toContain('signingConfigs.debug');
});

test.each(listFontNames())('bundles the same %s as iOS', fontName => {
  const bundledFont = readBytes(`${MAIN_DIRECTORY}/assets/fonts/${fontName}`);

  expect(bundledFont.equals(readBytes(`assets/fonts/${fontName}`))).toBe(true);
});

test.each([
  ['mdpi', 48],
  ['hdpi', 72],
  ['xhdpi', 96],
  ['xxhdpi', 144],
  ['xxxhdpi', 192],
])('has %s launcher icons of %i px', (density, sizePx) => {
  const widths = listFiles(`${RESOURCES}/mipmap-${density}`, /\.png$/).map(
    filePath => readPngHeader(filePath).width,
  );

  expect(widths).toEqual([sizePx, sizePx]);
});
