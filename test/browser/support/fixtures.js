const playwright = require('@playwright/test');
const { linkPages, openDevicePage, PHONE_VIEWPORT } = require('./devices');

const test = playwright.test.extend({
  /** `openDevice(deviceId, contextOptions)` returns a phone-sized page in its own context. */
  async openDevice({ browser }, provideFixture) {
    const contexts = [];
    await provideFixture(async (deviceId, contextOptions) => {
      const context = await browser.newContext({
        viewport: PHONE_VIEWPORT,
        ...contextOptions,
      });
      contexts.push(context);
      return openDevicePage(context, deviceId);
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  /** The context options of `linkedPair.receiverPage`; set them with `test.use`. */
  receiverContextOptions: [{}, { option: true }],

  /** A SIM phone that is linked to a browser. */
  async linkedPair({ openDevice, receiverContextOptions }, provideFixture) {
    const sharerPage = await openDevice('sharer');
    const receiverPage = await openDevice('receiver', receiverContextOptions);
    await linkPages(sharerPage, receiverPage);
    await provideFixture({ sharerPage, receiverPage });
  },
});

module.exports = { expect: playwright.expect, test };
