import { test as base, expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { writeBackup } from '../../core/backup/writeBackup';
import { at, backupOf, hhmm } from '../kitchen';

/** The preview, worked as a cook would work it. */
export class App {
  constructor(page, hasTouch = true) {
    this.page = page;
    this.hasTouch = hasTouch;
  }

  async open() {
    await this.page.goto('/');
    await this.sees('Your plans');
    await this.moveTo('09:00');
    return this;
  }

  /** The last match, which is the sheet's if one is open. */
  control(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async tap(...names) {
    for (const name of names) {
      await this.press(this.control(name));
    }
  }

  press(locator) {
    return this.hasTouch ? locator.tap() : locator.click();
  }

  choose(name) {
    return this.press(this.control(name, 'radio'));
  }

  toggle(name) {
    return this.press(this.control(name, 'switch'));
  }

  async type(label, text) {
    const box = this.control(label, 'textbox');
    await box.clear();
    await box.pressSequentially(text);
  }

  text(text) {
    return this.page
      .locator('main, [role=dialog]')
      .getByText(text)
      .filter({ visible: true });
  }

  async sees(...texts) {
    for (const text of texts) {
      await expect(this.text(text).first()).toBeVisible();
    }
  }

  seesNo(text) {
    return expect(this.text(text)).toHaveCount(0);
  }

  async seesFigures(...figures) {
    for (const figure of figures) {
      await expect(this.control(figure, 'group')).toBeVisible();
    }
  }

  /** A time on the tests' Sunday, or any date and time. */
  moveTo(time) {
    return this.page.evaluate(
      moment => window.standIns.clock.moveTo(moment),
      time.includes('T') ? Date.parse(time) : at(time),
    );
  }

  async alerts(list = 'scheduled') {
    const alerts = await this.page.evaluate(
      key => window.standIns.notifier.centre[key],
      list,
    );
    return alerts.map(alert => `${hhmm(alert.at)} ${alert.text.title}`);
  }

  async download(name) {
    const [file] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tap(name),
    ]);
    return {
      name: file.suggestedFilename(),
      text: readFileSync(await file.path(), 'utf8'),
    };
  }

  /** From Settings. */
  async pickBackup(text) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(/^Restore/),
    ]);
    await chooser.setFiles({
      name: 'backup.json',
      mimeType: 'text/plain',
      buffer: Buffer.from(text),
    });
  }

  async restorePlans(...meals) {
    await this.tap('Settings');
    await this.pickBackup(writeBackup(backupOf(meals), false));
    await this.tap(/^Merge/, 'Dismiss', 'Back');
  }

  async openPlan(meal) {
    await this.restorePlans(meal);
    await this.press(this.text(meal.plan.name));
  }
}

export const test = base.extend({
  /** Any console error fails the test, and so does any request that leaves the preview. */
  app: async ({ page, hasTouch, baseURL }, runTest) => {
    const faults = [];
    page.on(
      'console',
      message => message.type() === 'error' && faults.push(message.text()),
    );
    page.on('pageerror', error => faults.push(error.message));
    page.on(
      'request',
      request =>
        new URL(request.url()).origin !== baseURL && faults.push(request.url()),
    );
    await runTest(await new App(page, hasTouch).open());
    expect(faults).toEqual([]);
  },
});

export { expect };
