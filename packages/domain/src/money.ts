const RATE_SCALE = 100_000;

/** Tax on a subtotal, rounded half up. The rate is in thousandths of a percent, so all of it stays in integers. */
export function taxCents(subtotalCents: number, taxRate: number): number {
  const scaled = subtotalCents * taxRate + RATE_SCALE / 2;
  return (scaled - (scaled % RATE_SCALE)) / RATE_SCALE;
}

/** "1,250.00", as a money field shows it. */
export function formatAmount(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${digits.slice(0, -2).replace(/\B(?=(?:\d{3})+$)/g, ',')}.${digits.slice(-2)}`;
}

export function formatMoney(cents: number): string {
  return `${cents < 0 ? '-' : ''}$${formatAmount(cents)}`;
}

/** "8.625", without the percent sign. */
export function formatTaxRate(taxRate: number): string {
  return String(taxRate / 1000);
}
