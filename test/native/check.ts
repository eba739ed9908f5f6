// Checks the phone builds as far as is possible without Xcode or the Android SDK: npm run check:native
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkAndroidClasses, checkAndroidPermissions, checkAndroidResources, checkGradlePaths } from './android';
import { checkReleaseBundle, checkServerUrlIsRequired } from './bundles';
import { checkAssetCatalog, checkPropertyLists, checkXcodeReferences, checkXcodeTarget } from './ios';
import { checkAutolinking, checkCodegen, listLinkedLibraries } from './libraries';

const libraries = await listLinkedLibraries();
const outputDirectory = mkdtempSync(join(tmpdir(), 'foreword-native-'));

/** Each returns a summary of what it found, or throws. */
const checks = {
  Autolinking: () => checkAutolinking(libraries),
  Codegen: () => checkCodegen(libraries, outputDirectory),
  'Gradle files': checkGradlePaths,
  'Android resources': checkAndroidResources,
  'Android classes': checkAndroidClasses,
  'Android permissions': () => checkAndroidPermissions(libraries),
  'Xcode project': checkXcodeReferences,
  'Xcode target': checkXcodeTarget,
  'Property lists': checkPropertyLists,
  'Asset catalog': checkAssetCatalog,
  'Server address': () => checkServerUrlIsRequired(outputDirectory),
  'iOS release bundle': () => checkReleaseBundle('ios', outputDirectory),
  'Android release bundle': () => checkReleaseBundle('android', outputDirectory),
};

for (const [name, runCheck] of Object.entries(checks)) {
  try {
    console.log(`ok    ${name}: ${await runCheck()}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${error.message}`);
    process.exitCode = 1;
  }
}
rmSync(outputDirectory, { recursive: true });
