// Writes the data of the Licences screen: the font, the direct dependencies,
// and every other package that Metro includes in a release bundle.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { format } from 'prettier';
import { dependencies } from '../package.json';

const OUTPUT_PATH = 'src/screens/settings/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /(node_modules\/(@[^/]+\/)?[^/]+\/)+/;

interface LicenseNotice {
  name: string;
  license: string;
  text: string;
}

function listBundledDirectories(platform: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`build/${platform}/index.bundle.map`, 'utf8'),
  );
  return sources.flatMap(
    path => path.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
  );
}

function readPackageNotice(directory: string): LicenseNotice {
  const manifest = JSON.parse(readFileSync(`${directory}package.json`, 'utf8'));
  // Old packages declare a `licenses` array.
  const { name, author, license = manifest.licenses[0].type } = manifest;
  const texts = readdirSync(directory)
    .filter(fileName => /^(licen[cs]e|notice)/i.test(fileName))
    .map(fileName => readFileSync(directory + fileName, 'utf8'));
  const authorName = author?.name ?? author ?? 'its authors';
  const text =
    texts.join('\n\n') ||
    `Published by ${authorName} under the ${license} licence.`;
  return { name, license, text };
}

/** Removes the hard line breaks, so that the text wraps to the screen. */
function splitParagraphs(text: string): string[] {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '));
}

/** Stores each distinct paragraph once, because most licences differ by one line. */
function serializeNotices(notices: LicenseNotice[]): string {
  const paragraphs = [
    ...new Set(notices.flatMap(({ text }) => splitParagraphs(text))),
  ];
  const packages = notices.map(({ name, license, text }) => ({
    name,
    license,
    paragraphIndexes: splitParagraphs(text).map(paragraph =>
      paragraphs.indexOf(paragraph),
    ),
  }));
  return JSON.stringify({ packages, paragraphs });
}

async function generateLicenses(): Promise<void> {
  execSync('npm run bundle', { stdio: 'inherit' });
  const directories = new Set([
    ...Object.keys(dependencies).map(name => `node_modules/${name}/`),
    ...['android', 'ios'].flatMap(listBundledDirectories),
  ]);
  // A package that is bundled in two versions is listed once.
  const noticeByName = new Map(
    Array.from(directories, readPackageNotice).map(notice => [
      notice.name,
      notice,
    ]),
  );
  const packageNotices = [...noticeByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
  const fontNotice = {
    name: 'Noto Sans',
    license: 'OFL-1.1',
    text: readFileSync('assets/fonts/OFL.txt', 'utf8'),
  };

  const json = serializeNotices([fontNotice, ...packageNotices]);
  writeFileSync(OUTPUT_PATH, await format(json, { parser: 'json' }));
}

generateLicenses();
