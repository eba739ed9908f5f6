import { readdirSync, readFileSync } from 'node:fs';
import { basename, join, posix } from 'node:path';

import { compact, sortBy, uniq, uniqBy } from 'es-toolkit';

const ROOT = join(import.meta.dirname, '../..');
const APP = 'packages/app';
const FONT_LICENCES = join(ROOT, APP, 'assets/licences');

export const NOTICES_FILE = join(FONT_LICENCES, 'notices.json');

interface LockedPackage {
  license?: string;
  dependencies?: Record<string, string>;
  /** A workspace, found at `resolved`. */
  link?: boolean;
  resolved?: string;
}

const read = (...path: string[]) => readFileSync(join(...path), 'utf8');
const { packages } = JSON.parse(read(ROOT, 'package-lock.json')) as { packages: Record<string, LockedPackage> };

/** Where Node would find `name` from the package in `folder`. */
function locate(name: string, folder: string): string {
  const path = posix.join(folder, 'node_modules', name);
  const locked = packages[path];
  if (locked) return locked.link ? locked.resolved! : path;
  if (folder === '.') throw new Error(`${name} is not in package-lock.json.`);
  return locate(name, posix.dirname(folder));
}

/** Everything that the app depends on, at any depth. Some of it is React Native's tooling, which is credited too. */
function libraries() {
  const folders = new Set([APP]);
  for (const folder of folders) {
    for (const name of Object.keys(packages[folder]?.dependencies ?? {})) folders.add(locate(name, folder));
  }
  return [...folders]
    .filter((folder) => folder.includes('node_modules/'))
    .map((folder) => ({
      name: folder.replace(/.*node_modules\//, ''),
      licence: packages[folder]?.license ?? 'See its notice',
      text: readdirSync(join(ROOT, folder))
        .filter((file) => /^(licen[cs]e|notice|copying)([.-].*)?$/i.test(file))
        .sort()
        .map((file) => read(ROOT, folder, file))
        .join('\n\n'),
    }));
}

const fonts = () =>
  readdirSync(FONT_LICENCES)
    .filter((file) => file.endsWith('.txt'))
    .map((file) => ({ name: basename(file, '.txt'), licence: 'OFL-1.1', text: read(FONT_LICENCES, file) }));

/** Licence files are wrapped for a terminal, and a phone wraps them again. */
const paragraphsOf = (text: string) =>
  compact(text.split(/\n\s*\n|^\s*[-=]{3,}\s*$/m).map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()));

/** What the Licences screen shows. Most licences share most of their paragraphs, so each is stored once. */
export function gatherNotices() {
  const works = [
    ...sortBy(fonts(), ['name']),
    ...sortBy(
      uniqBy(libraries(), ({ name }) => name),
      ['name'],
    ),
  ];
  const paragraphs = uniq(works.flatMap(({ text }) => paragraphsOf(text)));
  return {
    works: works.map(({ text, ...work }) => ({
      ...work,
      paragraphs: paragraphsOf(text).map((paragraph) => paragraphs.indexOf(paragraph)),
    })),
    paragraphs,
  };
}
