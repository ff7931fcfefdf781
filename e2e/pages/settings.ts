import { sampleLetterhead } from '../../testing/samples';
import { Screen } from './screen';

export class Settings extends Screen {
  /** From either tab. */
  async open(row: string) {
    await this.role('tab', 'Settings').tap();
    await this.tap(new RegExp(`^${row}`));
  }

  /** Opens a settings screen, does `work` there, and returns to the Dashboard. */
  async within(row: string, work: () => Promise<unknown>) {
    await this.open(row);
    await work();
    await this.back();
    await this.role('tab', 'Dashboard').tap();
  }

  async setTaxRate(rate: string) {
    await this.open('Tax rate');
    await this.fill({ 'Tax rate (%)': rate });
    await this.finish();
    await this.role('tab', 'Dashboard').tap();
  }

  async startPrice(zip: string, category: string, price: string, label = '') {
    await this.tap('Add price');
    await this.fill({ ZIP: zip, 'Price ($)': price, Label: label });
    await this.choose(category);
  }

  setPrice = (zip: string, category: string, price: string) =>
    this.within('ZIP price list', () => this.startPrice(zip, category, price).then(() => this.finish()));

  fillLetterhead(changes = {}) {
    const letterhead = { ...sampleLetterhead, ...changes };
    return this.fill({
      'Company name': letterhead.companyName,
      'Company license number': letterhead.licenceNo,
      Address: letterhead.addressBlock,
      'Certification statement': letterhead.footerText,
    });
  }

  setLetterhead = (changes = {}) => this.within('Header and footer', () => this.fillLetterhead(changes));
}
