import appManifest from '../../app.json';
import packageManifest from '../../package.json';

// test/native compares the Gradle and Xcode versions with the same value.
test('the version in app.json equals the package version', () => {
  expect(appManifest.version).toBe(packageManifest.version);
});
