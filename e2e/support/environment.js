const { existsSync } = require('node:fs');
const path = require('node:path');

const PREVIEW_ORIGIN = 'http://127.0.0.1:8082';
const API_URL = 'http://127.0.0.1:8090';

/** The browser named by CHROMIUM_PATH, or else the first Chromium on PATH. */
function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    ['chromium', 'chromium-browser', 'google-chrome'].map(name => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return executablePath;
}

module.exports = { API_URL, PREVIEW_ORIGIN, findChromium };
