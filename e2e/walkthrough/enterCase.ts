import { expect } from '@playwright/test';
import { TERMS } from '@termite/domain';
import type { App } from '../pages/app';
import { COST } from '../pages/editor';
import type { Spot } from '../pages/screen';

const BUILDING_FIELDS = {
  description: 'Description',
  yearBuilt: 'Year built',
  stories: 'Stories',
  roofType: 'Roof type',
  sqft: 'Square footage',
  notInspected: 'Areas not inspected',
};

export async function enterBuilding(app: App, building = {}) {
  await app.workspace.show('Building');
  for (const [name, label] of Object.entries(BUILDING_FIELDS))
    await app.field(label).fill(String(building[name] ?? ''));
  await app.select('Foundation', building['foundation'] ?? '');
  await app.select('Occupancy', building['occupancy'] ?? '');
}

export async function addMissingCategories(app: App, findings) {
  await app.settings.within('Categories', async () => {
    await app.button('Move Drywood up').waitFor();
    for (const name of new Set<string>(findings.map(({ category }) => category))) {
      if (await app.button(`Move ${name} up`).isVisible()) continue;
      await app.tap('Add category');
      await app.fill({ Name: name });
      await app.finish();
    }
  });
}

export async function drawHouse(app: App) {
  const { diagram } = app;
  await app.workspace.show('Diagram');
  await diagram.draw('Box', [0.1, 0.15], [0.65, 0.85]);
  await diagram.draw('Box', [0.65, 0.4], [0.9, 0.85]);
  await diagram.draw('Line', [0.1, 0.5], [0.65, 0.5]);
  await diagram.label('House', [0.37, 0.32]);
  await diagram.label('Garage', [0.78, 0.62]);
  await diagram.label('Street side', [0.5, 0.95]);
}

/** A case gives no positions, so its pins are spread around the drawn house. */
function pinSpot(index: number, count: number): Spot {
  const angle = (2 * Math.PI * index) / count;
  return [0.5 + 0.36 * Math.sin(angle), 0.52 - 0.33 * Math.cos(angle)];
}

/** Fills the open editor. A cost that is included in another finding waits for `linkIncludedCosts`. */
export async function enterFinding(app: App, finding, index: number, count: number, photos: string[]) {
  await app.fill({
    Title: finding.title ?? '',
    Location: finding.location ?? '',
    Details: finding.details ?? '',
    Recommendation: finding.recommendation ?? '',
  });
  if (finding.severity) await app.select('Severity', finding.severity);
  await app.choose(TERMS.section[finding.section ?? 'none']);
  const kind = finding.priceKind ?? 'priced';
  if (kind === 'priced') await app.fill({ [COST]: ((finding.costCents ?? 0) / 100).toFixed(2) });
  else if (kind !== 'included') await app.choose(TERMS.cost[kind]);
  if (photos.length > 0) await app.editor.addPhotos(photos);
  await app.diagram.placeFromEditor(index + 1, pinSpot(index, count));
}

/** Done in Pricing at the end, since the covering finding may come later in the case. */
export async function linkIncludedCosts(app: App, findings) {
  await app.workspace.show('Pricing');
  const rows = app.part('pricing').getByRole('button').filter({ hasText: /^#\d/ });
  for (const [index, { priceKind, includedIn }] of findings.entries()) {
    if (priceKind !== 'included') continue;
    const row = await app.scrollTo(rows.filter({ hasText: new RegExp(`^#${index + 1} `) }), rows);
    await row.tap();
    await expect(app.role('radio', 'Priced')).toHaveCount(1);
    await app.editor.includeIn(includedIn);
    await row.tap();
  }
}
