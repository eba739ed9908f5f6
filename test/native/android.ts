import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';

import { APP_DIRECTORY, assertExists, listPaths, readJson, readText, readXml } from './project';

const ANDROID_DIRECTORY = join(APP_DIRECTORY, 'android');
const MAIN_DIRECTORY = join(ANDROID_DIRECTORY, 'app/src/main');
const MANIFEST_PATH = join(MAIN_DIRECTORY, 'AndroidManifest.xml');
const GRADLE_FILES = ['settings.gradle', 'build.gradle', 'app/build.gradle'];

const getAndroidNames = (manifestPath, tagName) =>
  [...readXml(manifestPath).getElementsByTagName(tagName)].map((element) => element.getAttribute('android:name'));

export function checkGradlePaths() {
  let pathCount = 0;
  for (const gradlePath of GRADLE_FILES.map((name) => join(ANDROID_DIRECTORY, name))) {
    for (const [, path] of readText(gradlePath).matchAll(/"(\.\.\/[^"]*)"/g)) {
      assertExists(join(dirname(gradlePath), path), gradlePath);
      pathCount++;
    }
  }
  assert(pathCount > 0, 'Found no relative path in the Gradle files');
  return `${pathCount} paths exist`;
}

/** For example, `color/background` or `mipmap/ic_launcher`. */
function listResourceNames(path) {
  const [type] = basename(dirname(path)).split('-');
  if (type !== 'values') return [`${type}/${parse(path).name}`];
  return [...readXml(path).documentElement.children].map((child) => `${child.tagName}/${child.getAttribute('name')}`);
}

export function checkAndroidResources() {
  const resourcePaths = listPaths(join(MAIN_DIRECTORY, 'res'));
  const resourceNames = new Set(resourcePaths.flatMap(listResourceNames));
  const xmlPaths = [MANIFEST_PATH, ...resourcePaths.filter((path) => path.endsWith('.xml'))];
  for (const path of xmlPaths) {
    for (const [, name] of String(readXml(path)).matchAll(/@(\w+\/\w+)/g)) {
      assert(resourceNames.has(name), `${path} refers to @${name}, which is not defined`);
    }
  }
  return `${xmlPaths.length} XML files parse, and their references resolve`;
}

export function checkAndroidClasses() {
  const [, namespace] = /namespace "(.+)"/.exec(readText(join(ANDROID_DIRECTORY, 'app/build.gradle')));
  const [applicationPath, activityPath] = ['application', 'activity']
    .flatMap((tagName) => getAndroidNames(MANIFEST_PATH, tagName))
    .map((className) => join(MAIN_DIRECTORY, 'java', `${(namespace + className).replaceAll('.', '/')}.kt`));
  assertExists(applicationPath, MANIFEST_PATH);
  assertExists(activityPath, MANIFEST_PATH);

  const { name } = readJson(join(APP_DIRECTORY, 'app.json'));
  assert(readText(activityPath).includes(`"${name}"`), `${activityPath} does not start the component "${name}"`);
  return `${namespace} starts ${name}`;
}

/** Gradle merges each library's permissions into the app, so the app's manifest has to keep or remove every one. */
export function checkAndroidPermissions(libraries) {
  const listedPermissions = getAndroidNames(MANIFEST_PATH, 'uses-permission');
  for (const { name, platforms } of libraries) {
    const manifestPath = join(platforms.android.sourceDir, 'src/main/AndroidManifest.xml');
    if (!existsSync(manifestPath)) continue;
    for (const permission of getAndroidNames(manifestPath, 'uses-permission')) {
      assert(listedPermissions.includes(permission), `${name} adds ${permission}, which the app's manifest omits`);
    }
  }
  return 'no library adds an unlisted one';
}
