import { expect } from '@playwright/test';
import { Screen, type Spot } from './screen';

export class Diagram extends Screen {
  canvas = () => this.part('diagram');
  pin = (number: number) => this.role('img', `Pin ${number}`);
  drag = (...spots: Spot[]) => this.touch(this.canvas(), spots);
  hold = (spot: Spot) => this.touch(this.canvas(), [spot], { holdMs: 900 });

  async draw(tool: 'Line' | 'Box' | 'Pen' | 'Eraser', ...spots: Spot[]) {
    await this.choose(tool);
    await this.drag(...spots);
  }

  async label(text: string, at: Spot) {
    await this.choose('Text');
    await this.drag(at);
    await this.fill({ 'Label text': text });
    await this.finish('Add label');
  }

  /** From a finding's editor, and back to it. */
  async placeFromEditor(number: number, at: Spot) {
    await this.tap(/^Place on diagram/);
    await this.drag(at);
    await expect(this.pin(number)).toBeVisible();
    await this.tap('Back to finding');
  }

  /** Where something is on the canvas, as fractions of its size. */
  async spotOf(locator): Promise<Spot> {
    const [box, canvas] = [await locator.boundingBox(), await this.canvas().boundingBox()];
    return [
      (box.x + box.width / 2 - canvas.x) / canvas.width,
      (box.y + box.height / 2 - canvas.y) / canvas.height,
    ];
  }

  async expectAt(locator, [x, y]: Spot) {
    await expect.poll(() => this.spotOf(locator)).toEqual([expect.closeTo(x, 1.6), expect.closeTo(y, 1.6)]);
  }

  ink = () => this.canvas().locator('path[stroke-linecap="round"]');

  /** How many corners each drawn line has. */
  async lines() {
    const paths = await this.ink().evaluateAll((all) => all.map((path) => path.getAttribute('d')));
    return paths.flatMap((path) => path.split('M').slice(1)).map((line) => line.split('L').length);
  }
}
