import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { listPaths, PLATFORMS, readJson, ROOT_DIRECTORY, runScript } from './project';

export async function listLinkedLibraries() {
  const { stdout } = await runScript('react-native/cli.js', ['config']);
  return Object.values(JSON.parse(stdout).dependencies);
}

/** Read from the lock file, so that it includes a native library that is only a dependency of another. */
const listInstalledLibraries = () =>
  Object.keys(readJson(join(ROOT_DIRECTORY, 'package-lock.json')).packages)
    .map((path) => join(ROOT_DIRECTORY, path))
    .filter((directory) => existsSync(directory) && readdirSync(directory).some((name) => name.endsWith('.podspec')))
    .map((directory) => readJson(join(directory, 'package.json')).name)
    .filter((name) => name !== 'react-native');

export function checkAutolinking(libraries) {
  const expectedNames = listInstalledLibraries().sort();
  for (const platform of PLATFORMS) {
    const linkedNames = libraries.filter(({ platforms }) => platforms[platform]).map(({ name }) => name);
    assert.deepEqual(linkedNames.sort(), expectedNames);
  }
  return `${expectedNames.length} libraries on both platforms`;
}

/** The two commands that each library's Gradle build runs. */
async function generateAndroidCode({ root, name, jsSrcsDir, android }, outputDirectory) {
  const schemaPath = join(outputDirectory, `${name}.json`);
  await runScript('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
    '--platform=android',
    schemaPath,
    join(root, jsSrcsDir),
  ]);
  assert.notDeepEqual(readJson(schemaPath).modules, {}, `Codegen found no module or component in ${name}`);
  await runScript('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${name}`,
    `--javaPackageName=${android?.javaPackageName ?? 'com.facebook.fbreact.specs'}`,
  ]);
}

export async function checkCodegen(libraries, outputDirectory) {
  const specs = libraries
    .map(({ root }) => ({ root, ...readJson(join(root, 'package.json')).codegenConfig }))
    .filter(({ name }) => name);

  await runScript('react-native/scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=ios',
    `--outputPath=${outputDirectory}`,
  ]);
  for (const spec of specs) await generateAndroidCode(spec, outputDirectory);

  const iosNames = listPaths(join(outputDirectory, 'build/generated/ios')).map((path) => basename(path));
  const androidNames = readdirSync(join(outputDirectory, 'jni'));
  for (const { name } of specs) {
    assert(iosNames.includes(name), `Codegen wrote no iOS code for ${name}`);
    assert(androidNames.includes(`${name}.h`), `Codegen wrote no Android code for ${name}`);
  }
  return `${specs.length} specs on both platforms`;
}
