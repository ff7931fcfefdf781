import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;
export type Spot = [x: number, y: number];

/** What any screen offers. Things are found by role and name, as a screen reader finds them. */
export class Screen {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  role(role: Parameters<Page['getByRole']>[0], name: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button = (name: Name) => this.role('button', name);
  field = (name: Name) => this.role('textbox', name);
  heading = (name: Name) => this.role('heading', name);
  text = (text: Name) => this.page.getByText(text).filter({ visible: true });
  part = (testId: string) => this.page.getByTestId(testId).filter({ visible: true });
  dialog = () => this.page.getByRole('dialog');

  tap = (name: Name) => this.button(name).tap();
  choose = (name: Name) => this.role('radio', name).tap();
  tick = (name: Name) => this.role('checkbox', name).tap();
  select = (name: string, value: string) => this.role('combobox', name).selectOption(value);
  search = (query: string) => this.page.getByRole('searchbox').fill(query);
  back = () => this.tap('Back');
  answer = (name: string) => this.dialog().getByRole('button', { name, exact: true }).tap();

  async fill(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }

  /** Taps a button that closes its screen, and waits until it has. */
  async finish(name = 'Save') {
    const button = await this.button(name).elementHandle();
    await button.tap();
    await button.waitForElementState('hidden');
    // A handle would keep the closed screen in the page's memory.
    await button.dispose();
  }

  /** Lists draw only what is near the screen, so this scrolls through `rows` until `wanted` is drawn. */
  async scrollTo(wanted: Locator, rows: Locator) {
    await expect(async () => {
      if (!(await wanted.isVisible())) await rows.last().scrollIntoViewIfNeeded();
      await expect(wanted).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 60_000 });
    return wanted;
  }

  async pickFiles(button: string, files: Parameters<Locator['setInputFiles']>[0]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    await (await chooser).setFiles(files);
  }

  /** A real touch through these spots of `surface`, given as fractions of its size. */
  async touch(surface: Locator, spots: Spot[], { holdMs = 0 } = {}) {
    await expect(surface).toBeVisible();
    const box = await surface.boundingBox();
    // Never detached, because that would put an offline page back online.
    const cdp = await this.page.context().newCDPSession(this.page);
    const send = (type, [x, y]: Spot) =>
      cdp.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: type === 'touchEnd' ? [] : [{ x: box.x + x * box.width, y: box.y + y * box.height }],
      });
    await send('touchStart', spots[0]);
    await this.page.waitForTimeout(holdMs);
    for (const [index, [x, y]] of spots.slice(1).entries()) {
      const [fromX, fromY] = spots[index];
      for (const share of [0.25, 0.5, 0.75, 1])
        await send('touchMove', [fromX + (x - fromX) * share, fromY + (y - fromY) * share]);
    }
    // Lifting at speed would start a fling, and Chromium swallows the tap that follows one.
    if (spots.length > 1) await this.page.waitForTimeout(120);
    await send('touchEnd', spots[0]);
  }
}
