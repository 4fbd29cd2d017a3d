import appJson from '../../app.json';
import packageJson from '../../package.json';
import { readProjectFile } from './projectFiles';

const buildScript = readProjectFile('android/app/build.gradle');
const mainActivity = readProjectFile('android/app/src/main/java/app/curvelift/MainActivity.kt');

/** Returns the start tag whose android:name is `name` in the manifest of `sourceSet`, if any. */
function findManifestTag(sourceSet, name) {
  const manifest = readProjectFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  return manifest.match(/<[^>]+>/g).find(tag => tag.includes(`android:name="${name}"`));
}

test('the activity starts the component named in app.json', () => {
  expect(mainActivity).toContain(`getMainComponentName(): String = "${appJson.name}"`);
});

test('the version equals the one in package.json', () => {
  expect(buildScript).toContain(`versionName "${packageJson.version}"`);
});

test('the camera permission is declared', () => {
  expect(findManifestTag('main', 'android.permission.CAMERA')).toMatch(/^<uses-permission/);
});

test('the release build removes the internet permission', () => {
  expect(findManifestTag('release', 'android.permission.INTERNET')).toContain(
    'tools:node="remove"',
  );
});

test('the debug build has the internet permission for Metro', () => {
  expect(findManifestTag('debug', 'android.permission.INTERNET')).toMatch(/^<uses-permission/);
});

test('the release build is signed only with the release key', () => {
  expect(buildScript.match(/signingConfig .*/g)).toEqual([
    'signingConfig = signingConfigs.findByName("release")',
  ]);
});

test('cloud backup is disabled', () => {
  expect(findManifestTag('main', '.MainApplication')).toContain('android:allowBackup="false"');
});

test('rotation and dark mode do not recreate the activity', () => {
  const [, configChanges] = findManifestTag('main', '.MainActivity').match(/configChanges="(.*?)"/);
  expect(configChanges.split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenLayout', 'screenSize', 'uiMode']),
  );
});

test('the directory that holds fonts/ is an asset source', () => {
  expect(buildScript).toContain('assets.srcDir "../../assets"');
});
