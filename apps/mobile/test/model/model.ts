import type { CostKind, Point } from '@termite/domain';

export interface ModelFinding {
  id: string;
  categoryId: string;
  title: string;
  costKind: CostKind;
  /** The amount that the inspector typed, if any. */
  typedCents: number | null;
  pin: Point | null;
  photos: { id: string; removed: boolean }[];
  touched: boolean;
  removed: boolean;
}

export interface House {
  id: string;
  zip: string;
  findings: ModelFinding[];
}

export const present = <T extends { removed: boolean }>(all: T[]) => all.filter(({ removed }) => !removed);

/** What the records should hold, worked out from plain arrays with none of the app's code. */
export class Model {
  houses: House[] = [];
  prices: { id: string; zip: string; categoryId: string; unitPrice: number }[] = [];
  taxRate = 0;

  priceFor(zip: string, categoryId: string) {
    return this.prices.find((price) => price.zip === zip && price.categoryId === categoryId);
  }

  relaunch() {
    for (const house of this.houses) {
      house.findings = present(house.findings).filter(({ touched }) => touched);
      for (const finding of house.findings) finding.photos = present(finding.photos);
    }
  }

  expected(house: House) {
    const findings = present(house.findings).map((finding, index) => {
      const { id, categoryId, title, costKind, typedCents, pin, photos } = finding;
      const cents =
        costKind === 'priced' ? (typedCents ?? this.priceFor(house.zip, categoryId)?.unitPrice) : 0;
      return {
        id,
        number: index + 1,
        categoryId,
        title,
        costKind,
        costCents: cents ?? 0,
        priceMissing: cents === undefined,
        pin: pin && { x: pin[0], y: pin[1] },
        photoIds: present(photos).map((photo) => photo.id),
      };
    });
    const subtotal = findings.reduce((sum, { costCents }) => sum + BigInt(costCents), 0n);
    const tax = (2n * subtotal * BigInt(this.taxRate) + 100_000n) / 200_000n;
    return { findings, totals: { subtotalCents: Number(subtotal), totalCents: Number(subtotal + tax) } };
  }
}
