import { expect } from '@playwright/test';
import { Screen } from './screen';

export const COST = 'Estimated cost ($)';

export class Editor extends Screen {
  cost = () => this.field(COST);
  photos = () => this.page.getByRole('button', { name: /^Photo \d/ });

  /** Waits until the strip holds `count` photos and all of them are resized. */
  async expectPhotos(count: number) {
    await expect(this.photos()).toHaveCount(count, { timeout: 30_000 });
    await expect(this.part('resizing')).toHaveCount(0, { timeout: 30_000 });
  }

  async addPhotos(files) {
    const before = await this.photos().count();
    await this.pickFiles('Library', files);
    await this.expectPhotos(before + files.length);
  }

  async includeIn(number: number) {
    const chip = this.role('radio', `Included in #${number}`);
    if (await chip.isVisible()) {
      await chip.tap();
    } else {
      await this.tap('Included in…');
      const rows = this.dialog().getByRole('button');
      await (await this.scrollTo(rows.filter({ hasText: `#${number} ` }), rows)).tap();
    }
    await expect(chip).toBeChecked();
  }
}
