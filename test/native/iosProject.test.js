import plist from 'plist';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { readProjectBytes, readProjectText } from './projectFiles';

const ICON_DIRECTORY = 'ios/Cellwright/Images.xcassets/AppIcon.appiconset';
// Offsets within a PNG file of the IHDR chunk's fields.
const PNG_WIDTH_OFFSET = 16;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = plist.parse(readProjectText('ios/Cellwright/Info.plist'));
const privacyManifest = plist.parse(
  readProjectText('ios/Cellwright/PrivacyInfo.xcprivacy'),
);
const podfile = readProjectText('ios/Podfile');
const xcodeProject = readProjectText(
  'ios/Cellwright.xcodeproj/project.pbxproj',
);
const { images: icons } = JSON.parse(
  readProjectText(`${ICON_DIRECTORY}/Contents.json`),
);
const iconFiles = icons.map(({ filename }) =>
  readProjectBytes(`${ICON_DIRECTORY}/${filename}`),
);

test.each([
  'NSBluetoothAlwaysUsageDescription',
  'NSBluetoothPeripheralUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('Info.plist has a text for %s', key => {
  expect(infoPlist[key]).toContain(appName);
});

test('Info.plist declares no use of location', () => {
  expect(
    Object.keys(infoPlist).filter(key => key.startsWith('NSLocation')),
  ).toEqual([]);
});

test('Info.plist registers the icon font', () => {
  expect(infoPlist.UIAppFonts).toContain('MaterialDesignIcons.ttf');
});

test('the database is in Application Support, where its adapter excludes it from backups', () => {
  expect(infoPlist.RNNitroSQLite_DatabaseLocation).toBe('ApplicationSupport');
});

test('the privacy manifest declares no collection or tracking', () => {
  expect(privacyManifest).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test.each([
  ['DiskSpace', 'E174.1'],
  ['FileTimestamp', 'C617.1'],
  ['SystemBootTime', '35F9.1'],
  ['UserDefaults', 'CA92.1'],
])('the privacy manifest gives %s the reason %s', (category, reason) => {
  expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  });
});

test('the Podfile compiles the Bluetooth permission handler', () => {
  expect(podfile).toMatch(/^setup_permissions\(\['Bluetooth'\]\)$/m);
});

test('the Podfile keeps the legacy module interop', () => {
  expect(podfile).not.toContain('RCT_REMOVE_LEGACY_MODULE_INTEROP');
});

test('MARKETING_VERSION equals the package version in every configuration', () => {
  expect(new Set(xcodeProject.match(/MARKETING_VERSION = .*/g))).toEqual(
    new Set([`MARKETING_VERSION = ${version};`]),
  );
});

test('AppDelegate starts the registered component', () => {
  expect(readProjectText('ios/Cellwright/AppDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('each icon has its declared size', () => {
  const expectedWidthsPx = icons.map(
    ({ size, scale }) => parseFloat(size) * parseFloat(scale),
  );

  expect(iconFiles.map(png => png.readUInt32BE(PNG_WIDTH_OFFSET))).toEqual(
    expectedWidthsPx,
  );
});

test('no icon has an alpha channel', () => {
  const colorTypes = new Set(iconFiles.map(png => png[PNG_COLOR_TYPE_OFFSET]));

  expect([...colorTypes]).toEqual([PNG_COLOR_TYPE_RGB]);
});
