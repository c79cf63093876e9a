const { expect, launchApp, test } = require('./support/app');
const { tourApp } = require('./support/tour');

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

async function findViolations(page) {
  const { violations } = await page.evaluate(runOnly => window.axe.run({ runOnly }), WCAG_TAGS);
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

for (const colorScheme of ['light', 'dark']) {
  test(`every screen of the tour meets WCAG 2.1 AA in the ${colorScheme} appearance`, async ({
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });
    await launchApp(page);
    const violations = [];

    await tourApp(page, async () => violations.push(...(await findViolations(page))));

    expect(violations).toEqual([]);
  });
}
