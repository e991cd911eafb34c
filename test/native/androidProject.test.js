import { DOMParser } from '@xmldom/xmldom';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { readProjectText } from './projectFiles';

const MAIN_MANIFEST = 'main/AndroidManifest.xml';
const buildScript = readProjectText('android/app/build.gradle');
const mainActivity = readProjectText(
  'android/app/src/main/java/com/cellwright/MainActivity.kt',
);

/** Every element of an XML file as `{tag, parentTag, ...attributes}`. */
function readElements(sourcePath) {
  const xml = readProjectText(`android/app/src/${sourcePath}`);
  const elements = new DOMParser()
    .parseFromString(xml, 'text/xml')
    .getElementsByTagName('*');
  return Array.from(elements, element => ({
    tag: element.tagName,
    parentTag: element.parentNode.tagName,
    ...Object.fromEntries(
      Array.from(element.attributes, ({ name, value }) => [name, value]),
    ),
  }));
}

function findPermission(name, sourceSet = 'main') {
  return readElements(`${sourceSet}/AndroidManifest.xml`).find(
    element => element['android:name'] === `android.permission.${name}`,
  );
}

test('the main manifest requests only the permissions for Bluetooth', () => {
  const names = readElements(MAIN_MANIFEST)
    .filter(
      element =>
        element.tag.startsWith('uses-permission') &&
        element['tools:node'] !== 'remove',
    )
    .map(element => element['android:name'].replace('android.permission.', ''));

  expect(names.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
  ]);
});

test.each([
  ['release', 'INTERNET'],
  ['main', 'READ_EXTERNAL_STORAGE'],
  ['main', 'WRITE_EXTERNAL_STORAGE'],
])('the %s manifest removes %s', (sourceSet, name) => {
  expect(findPermission(name, sourceSet)).toHaveProperty(
    'tools:node',
    'remove',
  );
});

test.each(['debug', 'debugOptimized'])(
  'the %s manifest requests INTERNET for Metro',
  sourceSet => {
    expect(findPermission('INTERNET', sourceSet)).toHaveProperty(
      'tag',
      'uses-permission',
    );
  },
);

test('scanning is declared as never used for location', () => {
  expect(findPermission('BLUETOOTH_SCAN')).toHaveProperty(
    'android:usesPermissionFlags',
    'neverForLocation',
  );
});

test.each(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'])(
  "RxAndroidBle's %s is capped at API 30",
  name => {
    expect(findPermission(name)).toMatchObject({
      tag: 'uses-permission-sdk-23',
      'android:maxSdkVersion': '30',
      'tools:node': 'replace',
    });
  },
);

test('the application opts out of backups', () => {
  const application = readElements(MAIN_MANIFEST).find(
    ({ tag }) => tag === 'application',
  );

  expect(application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

describe.each(['cloud-backup', 'device-transfer'])('%s', parentTag => {
  test.each(['root', 'file', 'database'])('excludes the %s domain', domain => {
    expect(
      readElements('main/res/xml/data_extraction_rules.xml'),
    ).toContainEqual({ tag: 'exclude', parentTag, domain, path: '.' });
  });
});

test('the share provider exposes only exports/ of the documents directory', () => {
  const entries = readElements('main/res/xml/share_download_paths.xml').filter(
    ({ tag }) => tag === 'files-path',
  );

  expect(entries.map(({ path }) => path)).toEqual(['exports/']);
});

test('only the release key is assigned as a signing configuration', () => {
  expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
});

test('the build script holds no password literal', () => {
  expect(buildScript).not.toMatch(/Password\s+['"]/);
});

test('versionName equals the package version', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('the new architecture is enabled', () => {
  expect(readProjectText('android/gradle.properties')).toMatch(
    /^newArchEnabled=true$/m,
  );
});

test('MainActivity sets the fragment factory before restoring its state', () => {
  expect(mainActivity).toMatch(
    /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

test('MainActivity starts the registered component', () => {
  expect(mainActivity).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});
