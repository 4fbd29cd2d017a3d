import { readdirSync, readFileSync } from 'node:fs';
import appJson from '../../app.json';
import packageJson from '../../package.json';
import { readProjectFile, resolveProjectPath } from './projectFiles';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readProjectFile('ios/Curvelift/Info.plist');
const xcodeProject = readProjectFile('ios/Curvelift.xcodeproj/project.pbxproj');
const sceneDelegate = readProjectFile('ios/Curvelift/SceneDelegate.swift');
const fontFileNames = readdirSync(resolveProjectPath('assets/fonts')).filter(fileName =>
  fileName.endsWith('.ttf'),
);

test('the scene starts the component named in app.json', () => {
  expect(sceneDelegate).toContain(`withModuleName: "${appJson.name}"`);
});

test("the scene sets the app delegate's window, which the picker and the snackbar use", () => {
  expect(sceneDelegate).toContain('appDelegate.window = window');
});

test('the Debug and Release versions equal the one in package.json', () => {
  const expectedSetting = `MARKETING_VERSION = ${packageJson.version};`;
  expect(xcodeProject.match(/MARKETING_VERSION.*/g)).toEqual([expectedSetting, expectedSetting]);
});

test.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
  '%s is not empty',
  key => {
    expect(infoPlist).toMatch(new RegExp(`<key>${key}</key>\\s*<string>[^<]+</string>`));
  },
);

test.each([...fontFileNames, 'MaterialDesignIcons.ttf'])('UIAppFonts lists %s', fileName => {
  const [appFonts] = infoPlist.match(/<key>UIAppFonts<\/key>.*?<\/array>/s);
  expect(appFonts).toContain(`<string>${fileName}</string>`);
});

test.each([...fontFileNames, 'PrivacyInfo.xcprivacy'])('the app bundle includes %s', fileName => {
  const [resourcesPhase] = xcodeProject.match(/isa = PBXResourcesBuildPhase;.*?\);/s);
  expect(resourcesPhase).toContain(`${fileName} in Resources`);
});

test('the App Store icon has no alpha channel', () => {
  const iconPath = 'ios/Curvelift/Images.xcassets/AppIcon.appiconset/AppIcon.png';
  const png = readFileSync(resolveProjectPath(iconPath));
  expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
