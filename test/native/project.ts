import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';

import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

export const ROOT_DIRECTORY = resolve(import.meta.dirname, '../..');
export const APP_DIRECTORY = join(ROOT_DIRECTORY, 'packages/app');
export const MODULES_DIRECTORY = join(ROOT_DIRECTORY, 'node_modules');
export const PLATFORMS = ['ios', 'android'];

export const readText = (path) => readFileSync(path, 'utf8');
export const readJson = (path) => JSON.parse(readText(path));
export const readXml = (path) =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(readText(path).trim(), 'text/xml');

export const listPaths = (directory) =>
  readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((name) => join(directory, name));

export function assertExists(path, referrerPath) {
  const [missing, referrer] = [path, referrerPath].map((each) => relative(ROOT_DIRECTORY, each));
  assert(existsSync(path), `${referrer} refers to ${missing}, which does not exist`);
}

/** Runs a script from node_modules in the app's directory, as Gradle and Xcode do. */
export const runScript = (script, args, env = {}) =>
  promisify(execFile)(process.execPath, [join(MODULES_DIRECTORY, script), ...args], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, ...env },
  });
