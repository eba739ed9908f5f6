import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { parse as parsePropertyList } from 'plist';

import { APP_DIRECTORY, assertExists, listPaths, MODULES_DIRECTORY, readJson, readText, readXml } from './project';

const IOS_DIRECTORY = join(APP_DIRECTORY, 'ios');
const SOURCE_DIRECTORY = join(IOS_DIRECTORY, 'Foreword');
const ASSETS_DIRECTORY = join(SOURCE_DIRECTORY, 'Images.xcassets');
const INFO_PATH = join(SOURCE_DIRECTORY, 'Info.plist');
const PROJECT_PATH = join(IOS_DIRECTORY, 'Foreword.xcodeproj/project.pbxproj');
const SCHEME_PATH = join(IOS_DIRECTORY, 'Foreword.xcodeproj/xcshareddata/xcschemes/Foreword.xcscheme');

const listFontNames = () => readdirSync(join(APP_DIRECTORY, 'assets/fonts'));

function readProject() {
  const { objects, rootObject } = parseXcodeProject(readText(PROJECT_PATH));
  const { mainGroup, targets } = objects[rootObject];
  const target = objects[targets[0]];
  return {
    objects,
    mainGroup: objects[mainGroup],
    buildPhases: target.buildPhases.map((id) => objects[id]),
    configurations: objects[target.buildConfigurationList].buildConfigurations.map((id) => objects[id]),
  };
}

/** Leaves out what `pod install` and the build create. */
function listSourcePaths(objects, node, parentDirectory) {
  if (node.path === 'Pods' || node.sourceTree !== '<group>') return [];
  const path = join(parentDirectory, node.path ?? '');
  return node.children?.flatMap((id) => listSourcePaths(objects, objects[id], path)) ?? [path];
}

export function checkXcodeReferences() {
  const { objects, mainGroup, buildPhases, configurations } = readProject();
  for (const [id] of (readText(PROJECT_PATH) + readXml(SCHEME_PATH)).matchAll(/\b[0-9A-F]{24}\b/g)) {
    assert(id in objects, `The Xcode project or its scheme refers to the undefined object ${id}`);
  }

  const scripts = buildPhases.map(({ shellScript }) => shellScript).join('\n');
  const paths = new Set([
    ...listSourcePaths(objects, mainGroup, IOS_DIRECTORY),
    ...scripts.match(/(?<=\$REACT_NATIVE_PATH)[\w/.-]+/g).map((path) => join(MODULES_DIRECTORY, 'react-native', path)),
    ...configurations.flatMap(({ buildSettings }) => [
      join(IOS_DIRECTORY, buildSettings.INFOPLIST_FILE),
      join(ASSETS_DIRECTORY, `${buildSettings.ASSETCATALOG_COMPILER_APPICON_NAME}.appiconset`),
    ]),
  ]);
  for (const path of paths) assertExists(path, PROJECT_PATH);
  return `${Object.keys(objects).length} objects parse, and ${paths.size} paths exist`;
}

export function checkXcodeTarget() {
  const { objects, buildPhases, configurations } = readProject();
  const builtNames = buildPhases.flatMap(({ files }) => files).map((id) => basename(objects[objects[id].fileRef].path));
  const sourceNames = readdirSync(SOURCE_DIRECTORY).filter((name) => /\.(swift|xcassets|xcprivacy)$/.test(name));
  for (const name of [...sourceNames, ...listFontNames()]) {
    assert(builtNames.includes(name), `${name} is in no build phase of the Xcode target`);
  }

  const { version } = readJson(join(APP_DIRECTORY, 'package.json'));
  const [, minimumIosVersion] = /platform :ios, '(.+)'/.exec(readText(join(IOS_DIRECTORY, 'Podfile')));
  for (const { buildSettings } of configurations) {
    assert.equal(buildSettings.MARKETING_VERSION, version, "MARKETING_VERSION differs from package.json's version");
    assert.equal(
      Number(buildSettings.IPHONEOS_DEPLOYMENT_TARGET),
      Number(minimumIosVersion),
      "IPHONEOS_DEPLOYMENT_TARGET differs from the Podfile's platform",
    );
  }
  return `version ${version} for iOS ${minimumIosVersion} builds every source and font`;
}

export function checkPropertyLists() {
  const info = parsePropertyList(String(readXml(INFO_PATH)));
  assert.deepEqual(info.UIAppFonts, listFontNames());
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assertExists(join(ASSETS_DIRECTORY, `${info.UILaunchScreen.UIColorName}.colorset`), INFO_PATH);
  assertExists(join(ASSETS_DIRECTORY, `${info.UILaunchScreen.UIImageName}.imageset`), INFO_PATH);

  const privacy = parsePropertyList(String(readXml(join(SOURCE_DIRECTORY, 'PrivacyInfo.xcprivacy'))));
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
  return 'Info.plist and the privacy manifest parse, and their fonts and assets exist';
}

export function checkAssetCatalog() {
  let imageCount = 0;
  for (const contentsPath of listPaths(ASSETS_DIRECTORY).filter((path) => path.endsWith('Contents.json'))) {
    for (const { filename } of readJson(contentsPath).images ?? []) {
      assertExists(join(dirname(contentsPath), filename), contentsPath);
      imageCount++;
    }
  }
  return `${imageCount} images exist`;
}
