const { PREVIEW_ORIGIN } = require('./environment');

/** Has Metro build the preview once, so that no test waits for a cold build. */
module.exports = async function buildPreview() {
  const response = await fetch(
    `${PREVIEW_ORIGIN}/dev/index.bundle?platform=web&dev=true&lazy=false`,
  );
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The preview bundle failed with status ${response.status}: ${body}`);
  }
};
