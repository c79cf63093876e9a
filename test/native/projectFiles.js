import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
// Written by Gradle, CocoaPods and Xcode on a machine that has built the app.
const GENERATED_DIRECTORIES = ['.cxx', '.gradle', '.idea', '.kotlin', 'build', 'Pods'];

export const resolvePath = relativePath => path.join(PROJECT_DIRECTORY, relativePath);
export const readBytes = relativePath => readFileSync(resolvePath(relativePath));
export const readText = relativePath => readBytes(relativePath).toString();

/** Lists the files below `directory` whose path matches `pattern`, relative to the project. */
export function listFiles(directory, pattern) {
  return readdirSync(resolvePath(directory), { withFileTypes: true })
    .filter(entry => !GENERATED_DIRECTORIES.includes(entry.name))
    .flatMap(entry => {
      const entryPath = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listFiles(entryPath, pattern) : [entryPath];
    })
    .filter(filePath => pattern.test(filePath));
}

export const listFontNames = () =>
  listFiles('assets/fonts', /\.ttf$/).map(fontPath => path.basename(fontPath));

/** Attributes become properties, under their full names such as 'android:name'. */
export function readXml(relativePath) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return parser.parse(readText(relativePath));
}

function convertPlistNode(node) {
  const [[tagName, children]] = Object.entries(node);
  const values = tagName === '#text' ? [] : children.map(convertPlistNode);
  switch (tagName) {
    case '#text':
      return children;
    case 'array':
      return values;
    case 'dict':
      return Object.fromEntries(
        values.flatMap((key, index) => (index % 2 === 0 ? [[key, values[index + 1]]] : [])),
      );
    case 'true':
    case 'false':
      return tagName === 'true';
    default:
      return values[0] ?? '';
  }
}

export function readPlist(relativePath) {
  const parser = new XMLParser({ preserveOrder: true, ignoreDeclaration: true });
  return convertPlistNode(parser.parse(readText(relativePath)).find(node => node.plist));
}

/** Reads the IHDR chunk. Colour types 4 and 6 have an alpha channel. */
export function readPngHeader(relativePath) {
  const bytes = readBytes(relativePath);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: bytes[25] >= 4,
  };
}
