import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { listShippedPackageDirectories } from './shippedPackages';
import type { LicenseCatalog, LicenseNotice } from '../src/domain/license';

const OUTPUT_PATH = 'src/constants/licenses.json';
const COPYRIGHT_LINE_PATTERN = /^ *Copyright (?:\([cC]\)|©|\d).*$/gm;
const TITLE_LINE_PATTERN = /^\W*(?:The )?(?:MIT|ISC) License.*$/gim;
const HEADING_LINE_PATTERN = /(?<=\n\n)[A-Z &]{1,30}$/gm;
/** A blank line or a line of dashes or equals signs. */
const PARAGRAPH_BREAK_PATTERN = /\n[\s=-]*\n/;

interface LicenseTerms {
  copyright: string;
  text: string;
}

type FullNotice = Pick<LicenseNotice, 'name' | 'license'> & LicenseTerms;

interface Manifest {
  name: string;
  license: string;
  author?: string | { name: string };
}

/** Separates the copyright lines and unwraps the paragraphs, so that equal terms compare equal. */
function readLicenseFile(path: string): LicenseTerms {
  const contents = readFileSync(path, 'utf8');
  const copyrightLines = contents.match(COPYRIGHT_LINE_PATTERN);
  if (copyrightLines === null) {
    throw new Error(`${path} has no copyright line`);
  }
  const paragraphs = contents
    .replace(COPYRIGHT_LINE_PATTERN, '')
    .replace(TITLE_LINE_PATTERN, '')
    .replace(HEADING_LINE_PATTERN, '$&\n')
    .split(PARAGRAPH_BREAK_PATTERN)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return {
    copyright: copyrightLines.map((line) => line.trim()).join('\n'),
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

const REACT_NATIVE_TERMS = readLicenseFile('node_modules/react-native/LICENSE');
const MIT_TEXT = REACT_NATIVE_TERMS.text;

/** Returns the terms of a package that is published without a license file. */
function inferLicenseTerms({ name, license, author }: Manifest): LicenseTerms {
  if (name.startsWith('@react-native/')) {
    return REACT_NATIVE_TERMS;
  }
  if (license !== 'MIT' || author === undefined) {
    throw new Error(`${name} (${license}) has no license file, and its terms cannot be inferred`);
  }
  const authorName = typeof author === 'string' ? author.replace(/ [<(].*/, '') : author.name;
  return { copyright: `Copyright (c) ${authorName}`, text: MIT_TEXT };
}

function readPackageNotice(directory: string): FullNotice {
  const manifest = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as Manifest;
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e(\.|$)/i.test(name));
  const terms = fileName ? readLicenseFile(join(directory, fileName)) : inferLicenseTerms(manifest);
  return { name: manifest.name, license: manifest.license, ...terms };
}

function readPackageNotices(): FullNotice[] {
  const notices = listShippedPackageDirectories().map(readPackageNotice);
  const noticesByName = new Map(notices.map((notice) => [notice.name, notice]));
  return [...noticesByName.values()].sort((left, right) =>
    left.name.localeCompare(right.name, 'en'),
  );
}

function readFontNotices(): FullNotice[] {
  return [
    {
      name: 'Inter',
      license: 'OFL-1.1',
      ...readLicenseFile('node_modules/@expo-google-fonts/inter/LICENSE_FONT'),
    },
    // @expo/vector-icons ships this font without its notice.
    {
      name: 'Ionicons',
      license: 'MIT',
      copyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
      text: MIT_TEXT,
    },
  ];
}

function buildCatalog(fonts: FullNotice[], packages: FullNotice[]): LicenseCatalog {
  const texts = [...new Set([...fonts, ...packages].map((notice) => notice.text))];
  const toIndexedNotice = ({ text, ...notice }: FullNotice): LicenseNotice => ({
    ...notice,
    textIndex: texts.indexOf(text),
  });
  return { fonts: fonts.map(toIndexedNotice), packages: packages.map(toIndexedNotice), texts };
}

const catalog = buildCatalog(readFontNotices(), readPackageNotices());
writeFileSync(OUTPUT_PATH, `${JSON.stringify(catalog, null, 2)}\n`);
console.log(`Wrote the licenses of ${catalog.packages.length} packages to ${OUTPUT_PATH}`);
