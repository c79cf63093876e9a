import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

const readText = (...segments) => readFileSync(path.join(PROJECT_DIRECTORY, ...segments), 'utf8');

function readPackageLicence(name) {
  const { license } = JSON.parse(readText('node_modules', name, 'package.json'));
  const fileName = readdirSync(path.join(PROJECT_DIRECTORY, 'node_modules', name)).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  const text = fileName
    ? readText('node_modules', name, fileName).trim()
    : `Licensed under ${license}.`;
  return { name, licence: license ?? '', text };
}

const { dependencies } = JSON.parse(readText('package.json'));
const licences = [
  { name: 'Inter', licence: 'OFL-1.1', text: readText('assets/fonts/OFL.txt').trim() },
  ...Object.keys(dependencies).map(readPackageLicence),
];
writeFileSync(
  path.join(PROJECT_DIRECTORY, 'assets/licences.json'),
  `${JSON.stringify(licences, null, 2)}\n`,
);
