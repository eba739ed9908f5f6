import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { join, relative } from 'node:path';

import { MODULES_DIRECTORY, readJson, readText, ROOT_DIRECTORY, runScript } from './project';

/** Only written into the bundle. Nothing connects to it. */
const SERVER_URL = 'https://check.foreword.invalid';
const DEVELOPMENT_SOURCE = /^(dev|test|bench|packages\/server)\/|\.test\.tsx?$|node_modules\/react-(dom|native-web)\//;
const HERMES_COMPILER = join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const formatFileSize = (path) => `${(statSync(path).size / 1e6).toFixed(1)} MB`;

/** Gradle and Xcode also leave minification to Hermes. */
const buildReleaseBundle = (platform, bundlePath, serverUrl) =>
  runScript(
    'react-native/cli.js',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${bundlePath}.assets`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { FOREWORD_SERVER_URL: serverUrl },
  );

export async function checkServerUrlIsRequired(outputDirectory) {
  const bundlePath = join(outputDirectory, 'rejected.js');
  await assert.rejects(buildReleaseBundle('android', bundlePath, ''), /FOREWORD_SERVER_URL is not set/);
  await assert.rejects(buildReleaseBundle('ios', bundlePath, 'http://localhost'), /needs its server's https address/);
  return 'a release build fails without an https address';
}

export async function checkReleaseBundle(platform, outputDirectory) {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  await buildReleaseBundle(platform, bundlePath, SERVER_URL);
  assert(readText(bundlePath).includes(SERVER_URL), 'FOREWORD_SERVER_URL is not in the bundle');

  const { sections } = readJson(`${bundlePath}.map`);
  const sources = sections.flatMap(({ map }) => map.sources).map((path) => relative(ROOT_DIRECTORY, path));
  assert(sources.includes('packages/app/index.js'), 'The source map does not list the entry file');
  const developmentSources = sources.filter((path) => DEVELOPMENT_SOURCE.test(path));
  assert.deepEqual(developmentSources, []);

  const bytecodePath = join(outputDirectory, `${platform}.hbc`);
  execFileSync(HERMES_COMPILER, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return `${sources.length} modules, ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of Hermes bytecode`;
}
