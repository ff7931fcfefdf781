import { formatAmount } from '@termite/domain';
import { costForm } from '../apps/mobile/src/shared/services/costs';
import { addFinding, findingForm } from '../apps/mobile/src/shared/services/findings';
import { captionForm } from '../apps/mobile/src/shared/services/photos';
import { finishPhoto } from '../apps/mobile/src/shared/services/pictures';
import { loadForm, storeTyped } from '../apps/mobile/src/shared/services/storedForm';
import { submitInspection } from '../apps/mobile/src/shared/services/submission';
import { Phone } from '../apps/mobile/test/support/device';
import { fieldwork } from '../apps/mobile/test/support/fieldwork';
import { numberedPhoto } from './colours';
import type { Dice } from './dice';
import type { PhoneFaults } from './phoneFaults';

/** What the app told the inspector it had saved. Nothing in here is ever entered a second time. */
export interface Acknowledged {
  inspectionId: string;
  findings: number;
  words: string[];
  photos: number[];
  subtotalCents: number;
  /** Each is a payment whose reference is the receipt's own, so that its mail can be told apart. */
  receipts: { reference: string; recipients: string[] }[];
}

export interface Visit {
  phone: Phone;
  dice: Dice;
  faults: PhoneFaults;
  customer: string;
  agent: string;
  /** Starts the queue without waiting for it, as the app does. */
  sendInBackground(): void;
}

/** One house from scheduling to Submit, with payments before and after, through the app's real services. */
export async function inspectHouse(visit: Visit): Promise<Acknowledged> {
  const { phone, dice, customer, agent } = visit;
  const { attempt, persist } = visit.faults;
  const work = fieldwork(phone);
  const inspectionId = phone.newId();
  const saved: Acknowledged = {
    inspectionId,
    findings: 0,
    words: [],
    photos: [],
    subtotalCents: 0,
    receipts: [],
  };
  let wordsMade = 0;
  const newWord = () => `word${++wordsMade}`;

  /** Goes on from whatever the record holds, in bursts faster than the disk, so a lost word stays lost. */
  async function typeInto(id: string, field: 'details' | 'recommendation') {
    let text = (await loadForm(phone.ctx, findingForm, id)).saved[field];
    const bursts: Promise<unknown>[] = [];
    for (let burst = 0; burst < 3; burst++) {
      const words = Array.from({ length: 1 + dice.below(70) }, newWord);
      text = [text, ...words].join(' ');
      const stored = storeTyped(phone.ctx, findingForm, id, { [field]: text });
      bursts.push(
        stored.then(
          () => saved.words.push(...words),
          () => undefined,
        ),
      );
      if (dice.chance(0.4)) await stored;
    }
    await Promise.all(bursts);
  }

  async function photograph(findingId: string) {
    const number = saved.photos.length;
    let id = '';
    await persist(
      'storing a photo',
      async () => (id = await work.stage(findingId, await numberedPhoto(number))),
    );
    saved.photos.push(number);
    // Not repeated: a photo that is left staged is for launch or Submit to finish.
    await attempt('storing a photo', () => finishPhoto(phone.ctx, id));
    const caption = newWord();
    await persist('editing', () => storeTyped(phone.ctx, captionForm, id, { caption }));
    saved.words.push(caption);
  }

  async function recordFinding() {
    const [title, cents] = [newWord(), 1 + dice.below(200_000)];
    let id = '';
    await persist('editing', async () => {
      id = await addFinding(phone.ctx, inspectionId, await work.categoryId());
      await storeTyped(phone.ctx, findingForm, id, { title });
    });
    saved.findings++;
    saved.words.push(title);
    await persist('editing', () => typeInto(id, 'details'));
    for (let shots = 1 + dice.below(2); shots > 0; shots--) await photograph(id);
    await persist('editing', () => typeInto(id, 'recommendation'));
    await persist('editing', () => storeTyped(phone.ctx, costForm, id, { costCents: formatAmount(cents) }));
    saved.subtotalCents += cents;
  }

  async function takePayment() {
    const [paymentId, receiptId] = [phone.newId(), phone.newId()];
    const reference = `check-${saved.receipts.length + 1}`;
    const recipients = dice.pick([[customer], [customer, `office-${customer}`]]);
    await persist('editing', () => work.pay(inspectionId, { reference }, paymentId));
    await persist('editing', () => work.mailReceipt(inspectionId, paymentId, recipients, receiptId));
    saved.receipts.push({ reference, recipients });
    visit.sendInBackground();
  }

  await persist('editing', () => work.schedule({ customerEmail: customer, ccEmails: [agent] }, inspectionId));
  await persist('editing', () => work.fillIn(inspectionId));
  await recordFinding();
  if (dice.chance(0.6)) await takePayment();
  for (let more = dice.below(3); more > 0; more--) await recordFinding();
  await persist('submitting', () => submitInspection(phone.ctx, inspectionId));
  if (dice.chance(0.6)) await takePayment();
  return saved;
}
