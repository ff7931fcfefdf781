import { formatAmount, LIMITS, type Point } from '@termite/domain';
import { chooseCost, costForm } from '../../src/shared/services/costs';
import { setPin } from '../../src/shared/services/diagram';
import {
  addFinding,
  closeFinding,
  duplicateFinding,
  findingForm,
  moveFinding,
  removeFinding,
  restoreFinding,
} from '../../src/shared/services/findings';
import { movePhoto, removePhoto, restorePhoto } from '../../src/shared/services/photos';
import { deletePrice, savePrice } from '../../src/shared/services/prices';
import { purgeRemoved } from '../../src/shared/services/recovery';
import { saveTaxRate } from '../../src/shared/services/settings';
import { storeTyped } from '../../src/shared/services/storedForm';
import { Phone } from '../support/device';
import { fieldwork } from '../support/fieldwork';
import { present, type House, type Model, type ModelFinding } from './model';

export const ZIPS = ['95821', '94110'];

/** One random step: the house it is in, a number that picks among things, and an amount. */
export interface Turn {
  phone: Phone;
  model: Model;
  house: House;
  categoryIds: string[];
  choice: number;
  cents: number;
}

type Move = (turn: Turn) => Promise<unknown>;

const pick = <T>(all: readonly T[], choice: number) => all[choice % all.length] as T;

/** A move that changes a finding, and is passed over while the house has none. */
const onFinding =
  (change: (finding: ModelFinding, turn: Turn) => Promise<unknown>): Move =>
  async (turn) => {
    const finding: ModelFinding | undefined = pick(present(turn.house.findings), turn.choice);
    if (finding && (await change(finding, turn)) !== 'passed') finding.touched = true;
  };

const hasRoom = (finding: ModelFinding) => present(finding.photos).length < LIMITS.photosPerFinding;

/** Each makes one change through the services, and the same change in the model. */
export const MOVES = {
  async add({ phone, house, categoryIds, choice }) {
    const categoryId = pick(categoryIds, choice);
    const id = await addFinding(phone.ctx, house.id, categoryId);
    const blank = { title: '', typedCents: null, pin: null, photos: [], touched: false, removed: false };
    house.findings.push({ ...blank, id, categoryId, costKind: 'priced' });
  },
  async goBack({ phone, house, choice }) {
    const finding = pick(house.findings, choice);
    if (!finding) return;
    await closeFinding(phone.ctx, finding.id);
    house.findings = house.findings.filter((each) => each.touched || each !== finding);
  },
  type: onFinding((finding, { phone, cents }) => {
    finding.title = `Title ${cents}`;
    return storeTyped(phone.ctx, findingForm, finding.id, { title: finding.title });
  }),
  typeCost: onFinding((finding, { phone, cents }) => {
    Object.assign(finding, { costKind: 'priced', typedCents: cents });
    return storeTyped(phone.ctx, costForm, finding.id, { costCents: formatAmount(cents) });
  }),
  mistypeCost: onFinding(({ id }, { phone }) => storeTyped(phone.ctx, costForm, id, { costCents: 'TBD' })),
  chooseCost: onFinding((finding, { phone, cents }) => {
    const kind = pick(['listPrice', 'by_owner', 'bid_after_access'] as const, cents);
    Object.assign(finding, { costKind: kind === 'listPrice' ? 'priced' : kind, typedCents: null });
    return chooseCost(phone.ctx, finding.id, { kind });
  }),
  include: onFinding(async (finding, { phone, model, house }) => {
    const cover = model
      .expected(house)
      .findings.find(({ id, costCents }) => id !== finding.id && costCents > 0);
    if (!cover) return 'passed';
    finding.costKind = 'included';
    await chooseCost(phone.ctx, finding.id, { kind: 'included', coverId: cover.id });
  }),
  move: onFinding((finding, { phone, categoryIds, cents }) => {
    finding.categoryId = pick(categoryIds, cents);
    return moveFinding(phone.ctx, finding.id, finding.categoryId);
  }),
  duplicate: onFinding(async (finding, { phone, house }) => {
    const id = await duplicateFinding(phone.ctx, finding.id);
    house.findings.push({ ...finding, id, pin: null, photos: [], touched: true });
  }),
  pin: onFinding((finding, { phone, cents }) => {
    finding.pin = pick<Point | null>([[0, 1], [0.25, 0.5], null], cents);
    return setPin(phone.ctx, finding.id, finding.pin);
  }),
  remove: onFinding((finding, { phone }) => {
    finding.removed = true;
    return removeFinding(phone.ctx, finding.id);
  }),
  async undoRemove({ phone, house }) {
    const finding = house.findings.find(({ removed }) => removed);
    if (!finding) return;
    finding.removed = false;
    await restoreFinding(phone.ctx, finding.id);
  },
  async letUndoLapse({ phone, house }) {
    const finding = house.findings.findLast(({ removed }) => removed);
    house.findings = house.findings.filter((each) => each !== finding);
    if (finding) await purgeRemoved(phone.ctx, finding.id);
  },
  shoot: onFinding(async (finding, { phone, cents }) => {
    if (!hasRoom(finding)) return 'passed';
    const id = await fieldwork(phone)[pick(['stage', 'shoot'] as const, cents)](finding.id);
    finding.photos.push({ id, removed: false });
  }),
  removeOrRestorePhoto: onFinding(async (finding, { phone, cents }) => {
    const photo = pick(finding.photos, cents);
    if (!photo || (photo.removed && !hasRoom(finding))) return 'passed';
    photo.removed = !photo.removed;
    await (photo.removed ? removePhoto : restorePhoto)(phone.ctx, photo.id);
  }),
  movePhoto: onFinding(async (finding, { phone, house, cents }) => {
    const [photo, target] = [present(finding.photos)[0], pick(present(house.findings), cents)];
    if (!photo || !hasRoom(target)) return 'passed';
    finding.photos = finding.photos.filter((each) => each !== photo);
    Object.assign(target, { photos: [...target.photos, photo], touched: true });
    await movePhoto(phone.ctx, photo.id, target.id);
  }),
  async setPrice({ phone, model, house, categoryIds, choice, cents }) {
    const categoryId = pick(categoryIds, choice);
    const id = model.priceFor(house.zip, categoryId)?.id ?? phone.newId();
    const price = { id, zip: house.zip, categoryId, unitPrice: cents, label: '' };
    model.prices = [...model.prices.filter((each) => each.id !== id), price];
    await savePrice(phone.ctx, price);
  },
  async deletePrice({ phone, model }) {
    const price = model.prices.shift();
    if (price) await deletePrice(phone.ctx, price.id);
  },
  changeZip({ phone, house, choice }) {
    house.zip = pick(ZIPS, choice);
    return fieldwork(phone).schedule({ zip: house.zip }, house.id);
  },
  changeTax({ phone, model, cents }) {
    model.taxRate = cents % (LIMITS.taxRate + 1);
    return saveTaxRate(phone.ctx, model.taxRate);
  },
  restart({ phone, model }) {
    model.relaunch();
    return phone.relaunch();
  },
} satisfies Record<string, Move>;
