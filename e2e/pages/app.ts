import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { codeFrom } from '../../testing/backend';
import type { Product } from '../support/product';
import { Dashboard } from './dashboard';
import { Diagram } from './diagram';
import { Editor } from './editor';
import { Screen } from './screen';
import { Settings } from './settings';
import { Workspace } from './workspace';

const API = /^\/(auth|photos|inspections|receipts|files|health)\b/;
const isApi = (url: URL) => API.test(url.pathname);

export const uniqueAddress = (name: string) => `${name}-${randomUUID().slice(0, 8)}@example.com`;

/** The app in one browser tab. */
export class App extends Screen {
  readonly product: Product;
  readonly dashboard = new Dashboard(this.page);
  readonly workspace = new Workspace(this.page);
  readonly editor = new Editor(this.page);
  readonly diagram = new Diagram(this.page);
  readonly settings = new Settings(this.page);
  email = uniqueAddress('inspector');

  constructor(page: Page, product: Product) {
    super(page);
    this.product = product;
  }

  launch = () => this.page.goto(this.product.url);

  /** The browser's equivalent of killing the app. The pause is the moment that a last keystroke needs to reach the disk. */
  async restart() {
    await this.page.waitForTimeout(1_000);
    await this.page.reload();
  }

  /** No call reaches the backend, but the page itself can still be reloaded. */
  blockApi = () => this.page.route(isApi, (route) => route.abort());
  unblockApi = () => this.page.unroute(isApi);

  async reconnect() {
    await this.unblockApi();
    await this.page.context().setOffline(false);
    // A machine whose only network is loopback never raises this by itself.
    await this.page.evaluate(() => {
      if (navigator.onLine) return;
      Object.defineProperty(navigator, 'onLine', { value: true });
      dispatchEvent(new Event('online'));
    });
  }

  async requestCode(email = this.email, typedAs = email) {
    const { smtp } = this.product;
    const earlier = new Set(smtp.messages);
    await this.fill({ 'E-mail address': typedAs });
    await this.tap('Send code');
    return codeFrom(await smtp.waitFor((mail) => mail.recipient === email && !earlier.has(mail)));
  }

  async signIn(email = this.email) {
    await this.fill({ Code: await this.requestCode(email) });
    await this.finish('Sign in');
  }

  async signOut() {
    await this.role('tab', 'Settings').tap();
    await this.tap('Sign out');
    await this.answer('Sign out');
  }

  /** Schedules the sample house and opens it. */
  async openHouse(changes = {}) {
    await this.dashboard.schedule(changes);
    await this.dashboard.open(changes['street']);
  }

  /** From the workspace: what the checklist needs of the inspection itself, with one $450 finding. */
  async completeHouse() {
    await this.workspace.show('Building');
    await this.fill({ Description: 'One-story wood-frame house.' });
    await this.workspace.recordFinding('Subterranean', { Title: 'Mud tubes', 'Estimated cost ($)': '450' });
    await this.workspace.show('Diagram');
    await this.diagram.draw('Box', [0.2, 0.2], [0.8, 0.8]);
  }

  /** The names of the files that the app holds in one of its folders. */
  storedFiles(folder: string) {
    return this.page.evaluate(async (name) => {
      const handle = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle(name, { create: true });
      return Array.fromAsync(handle.keys());
    }, folder);
  }

  async storedPicture(name: string) {
    const bytes = await this.page.evaluate(async (file) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('pictures');
      return new Uint8Array(await (await (await folder.getFileHandle(file)).getFile()).arrayBuffer());
    }, name);
    return Buffer.from(bytes);
  }
}
