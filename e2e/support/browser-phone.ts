import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../output/screenshots');
const SMALL_VIEWPORT = { width: 320, height: 640 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const CONTROL_SELECTOR =
  ':is(button, [role=button], [role=radio], [role=checkbox], [role=tab]):not([aria-hidden=true] *)';
const FIRST_DOWNLOAD_TITLE = /Getting your plant ready|正在准备/;

/** Runs in the page. Returns the texts that extend beyond the viewport outside a horizontal scroll view. */
function listOverflowingTexts() {
  const scrollsHorizontally = (element) =>
    element !== null &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) || scrollsHorizontally(element.parentElement));
  return [...document.querySelectorAll('[dir=auto], input')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return (
        width > 0 &&
        element.textContent !== '' &&
        (left < -8 || right > window.innerWidth + 8) &&
        !scrollsHorizontally(element)
      );
    })
    .map((element) => element.textContent);
}

/** One simulated phone: a browser context that runs the preview. */
export class BrowserPhone {
  readonly consoleErrors = [];
  /** Counts `tap` calls, for the tap budgets. */
  tapCount = 0;

  constructor(
    readonly page: Page,
    private readonly variantName: string,
  ) {
    page.on('pageerror', (error) => this.consoleErrors.push(error.stack));
    page.on('console', (message) => {
      // Chromium logs each 4xx response, also those that the app handles.
      if (message.type() === 'error' && !message.text().includes('status of 4'))
        this.consoleErrors.push(message.text());
    });
  }

  /** Restarts the app at `urlPath`. */
  async openPath(urlPath) {
    await this.page.goto(urlPath);
    await this.page.getByRole('heading').filter({ hasNotText: FIRST_DOWNLOAD_TITLE }).first().waitFor();
  }

  /** The last visible element with this text. */
  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden=true] *)'))
      .filter({ visible: true })
      .last();
  }

  /** The last visible control that has this label or contains this text. A sheet's controls are last. */
  getControl(name) {
    const controls = this.page.locator(CONTROL_SELECTOR).filter({ visible: true });
    const controlsWithText = controls.filter({ has: this.page.getByText(name, { exact: true }) });
    return controlsWithText.or(controls.and(this.page.getByLabel(name, { exact: true }))).last();
  }

  async tapControl(name) {
    this.tapCount += 1;
    await this.getControl(name).click();
  }

  enterText(label, text) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea'))
      .filter({ visible: true })
      .last()
      .fill(text);
  }

  openPicker(fieldLabel) {
    return this.tapControl(new RegExp(`^${fieldLabel}: `));
  }

  async chooseOption(fieldLabel, optionName) {
    await this.openPicker(fieldLabel);
    await this.tapControl(optionName);
  }

  async scanCode(text) {
    await this.enterText('Simulated code', text);
    await this.page.keyboard.press('Enter');
  }

  /** See `DeviceSettings` in the preview. */
  setDeviceSettings(settings) {
    return this.page.evaluate((values) => window.setDeviceSettings(values), settings);
  }

  /** Saves screenshots at 320 and 390 pt. Fails on horizontal overflow and on a serious accessibility finding. */
  async captureScreen(name) {
    for (const viewport of [SMALL_VIEWPORT, DEFAULT_VIEWPORT]) {
      await this.page.setViewportSize(viewport);
      await this.page.waitForTimeout(150);
      const fileName = `${name}.${this.variantName}.${viewport.width}.png`;
      await this.page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName), animations: 'disabled' });
      expect.soft(await this.page.evaluate(listOverflowingTexts), `overflow in ${fileName}`).toEqual([]);
    }
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`));
    expect.soft(findings, `accessibility of ${name}`).toEqual([]);
  }
}
