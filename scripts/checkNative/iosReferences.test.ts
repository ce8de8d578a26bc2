import { readNativeFiles } from './files';
import { checkIosReferences } from './iosReferences';

const PROJECT_FILES = readNativeFiles();

function replaceText(filePath, searchText, replacement) {
  const text = PROJECT_FILES.get(filePath).replace(searchText, replacement);
  return new Map(PROJECT_FILES).set(filePath, text);
}

test.each([
  ['Waylist', 'ios/Waylist/AppDelegate.swift'],
  ['Waylist', 'assets/res/raw/bell.wav'],
  ['WaylistWidget', 'ios/WaylistWidget/WaylistWidget.entitlements'],
])('rejects the target %s without %s', (targetName, filePath) => {
  const files = new Map(PROJECT_FILES);
  files.delete(filePath);

  expect(checkIosReferences(files)).toEqual([`${targetName}: missing file ${filePath}`]);
});

test.each([
  ['$(PRODUCT_MODULE_NAME).SceneDelegate', '$(PRODUCT_MODULE_NAME).OtherDelegate'],
  ['Figtree-Bold.ttf', 'Figtree-Black.ttf'],
  ['LaunchMark', 'OtherImage'],
])('rejects an Info.plist that replaces %s with the missing %s', (name, missingName) => {
  const files = replaceText('ios/Waylist/Info.plist', name, missingName);

  expect(checkIosReferences(files)).toEqual([`Waylist: missing class or resource ${missingName}`]);
});

test('rejects a source file that no target compiles', () => {
  const files = new Map(PROJECT_FILES).set('ios/Waylist/Extra.swift', 'struct Extra {}');

  expect(checkIosReferences(files)).toEqual(['ios/Waylist/Extra.swift: not in any Xcode target']);
});

test('rejects the use of a type that only the other target compiles', () => {
  const files = replaceText('ios/Waylist/AppDelegate.swift', 'GeofenceMonitor', 'WidgetTheme');

  expect(checkIosReferences(files)).toEqual(['Waylist: missing type WidgetTheme']);
});

test('rejects an image set without its image', () => {
  const contentsPath = 'ios/Waylist/Images.xcassets/Pin.imageset/Contents.json';
  const files = new Map(PROJECT_FILES).set(contentsPath, '{"images": [{"filename": "pin.png"}]}');

  expect(checkIosReferences(files)).toEqual([`${contentsPath}: missing file pin.png`]);
});

test('throws on a project file that references a missing object', () => {
  const projectPath = 'ios/Waylist.xcodeproj/project.pbxproj';
  const files = replaceText(projectPath, 'buildPhases = (', 'buildPhases = (ABCDEF,');

  expect(() => checkIosReferences(files)).toThrow('missing object ABCDEF');
});
