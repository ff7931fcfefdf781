import { Screen } from './screen';

export class Workspace extends Screen {
  tab = (name: string) => this.page.getByRole('tab', { name });
  show = (name: string) => this.tab(name).tap();
  finding = (title: string) => this.page.getByRole('button').filter({ hasText: title });
  totals = () => this.part('totals');
  balance = () => this.part('balance');

  async addFinding(category: string) {
    await this.show(category);
    await this.tap('Add finding');
    await this.field('Title').waitFor();
  }

  async recordFinding(category: string, fields: Record<string, string>) {
    await this.addFinding(category);
    await this.fill(fields);
    await this.finish();
  }

  async recordPayment(amount: string) {
    await this.show('Payment');
    await this.tap('Record payment');
    await this.fill({ 'Amount ($)': amount });
    await this.finish();
  }

  async submit() {
    await this.show('Submit');
    await this.tap('Submit report');
    await this.answer('Submit');
    await this.text('Read-only').waitFor();
  }
}
