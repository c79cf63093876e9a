import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { TEST_LOGINS } from './server/testLogins';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'bundles');
const HERMESC_BY_HOST = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runCommand = (file, args) =>
  promisify(execFile)(file, args, { cwd: PROJECT_DIRECTORY, maxBuffer: 2 ** 26 });

/** Throws if the bundle holds a development module or a test login. */
function assertOnlyShippedCode(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources.filter(source =>
    /^(dev|test|e2e)\b|^src.*\.test\.js$/.test(path.relative(PROJECT_DIRECTORY, source)),
  );
  const code = readFileSync(bundlePath, 'utf8');
  const loginStrings = TEST_LOGINS.flatMap(({ handle, password }) => [handle, password]).filter(
    text => code.includes(text),
  );
  const findings = [...developmentSources, ...loginStrings];
  if (findings.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${findings.join(', ')}`);
  }
}

async function checkBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  await runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  assertOnlyShippedCode(bundlePath);
  const hermescPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  await runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(`${platform}: the release bundle builds, compiles and holds no development code`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
Promise.all(['ios', 'android'].map(checkBundle));
