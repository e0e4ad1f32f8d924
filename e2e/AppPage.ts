// Operates the app in a page as she would, and the stand-ins around it.
import type { Locator, Page } from 'playwright-core';
import type { Preview } from '../dev/Preview';
import type { Walker } from '../dev/Walker';
import type { Language } from '../src/domain/records';
import { createI18n } from '../src/i18n/createI18n';

export class AppPage {
  readonly t;
  readonly phone: Locator;

  constructor(
    readonly page: Page,
    language: Language = 'en',
  ) {
    this.t = createI18n(language).t;
    this.phone = page.locator('#phone');
  }

  /** Runs `action` in the page, so it can use nothing from its enclosing scope. */
  async run<T>(action: (preview: Preview) => T | Promise<T>): Promise<T> {
    // tsx wraps named functions in `__name`, which does not exist in the page.
    return this.page.evaluate(`(__name => (${action})(window.preview))(value => value)`);
  }

  async advanceSeconds(seconds: number): Promise<void> {
    await this.page.evaluate(duration => window.preview.advanceSeconds(duration), seconds);
  }

  async loadSampleData(): Promise<void> {
    await this.run(preview => preview.loadSampleData());
    await this.advanceSeconds(1);
  }

  /** Sets the walker's motion, and lets `seconds` pass. */
  async move(motion: Walker['motion'], seconds: number): Promise<void> {
    await this.page.evaluate(value => void (window.preview.walker.motion = value), motion);
    await this.advanceSeconds(seconds);
  }

  /** Finds the button whose label contains `label`, preferring an exact match. */
  async findButton(label: string): Promise<Locator> {
    const candidates = this.phone.getByRole('button', { name: label });
    await candidates.first().waitFor();
    const exactMatches = this.phone.getByRole('button', { name: label, exact: true });
    return ((await exactMatches.count()) > 0 ? exactMatches : candidates).first();
  }

  async press(...labels: string[]): Promise<void> {
    for (const label of labels) await (await this.findButton(label)).click();
  }

  /** Returns true when the whole button is inside the window, with no scrolling. */
  async isButtonInView(label: string): Promise<boolean> {
    const box = await (await this.findButton(label)).boundingBox();
    const viewport = this.page.viewportSize();
    if (!box || !viewport) return false;
    return (
      box.y >= 0 && box.y + box.height <= viewport.height && box.x + box.width <= viewport.width
    );
  }

  async choose(label: string): Promise<void> {
    await this.phone.getByRole('radio', { name: label }).click();
  }

  async type(label: string, text: string): Promise<void> {
    await this.phone.getByRole('textbox', { name: label }).fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.phone.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Presses the mouse on the button and leaves it down. */
  async beginHold(label: string): Promise<void> {
    await (await this.findButton(label)).hover();
    await this.page.mouse.down();
  }
}
