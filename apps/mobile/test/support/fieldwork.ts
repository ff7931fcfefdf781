import type { Shape } from '@termite/domain';
import sharp from 'sharp';
import { sampleLetterhead } from '../../../../testing/samples';
import { buildingForm } from '../../src/shared/services/building';
import { loadCategories } from '../../src/shared/services/categories';
import { found } from '../../src/shared/services/context';
import { saveStrokes } from '../../src/shared/services/diagram';
import { addFinding, findingForm, keepFinding, type FindingFields } from '../../src/shared/services/findings';
import { saveInspection, type AppointmentFields } from '../../src/shared/services/inspections';
import { addPayment, sendReceipt, type PaymentFields } from '../../src/shared/services/payments';
import { stagePhoto } from '../../src/shared/services/photos';
import { finishPhoto } from '../../src/shared/services/pictures';
import { savePrice } from '../../src/shared/services/prices';
import { letterheadForm } from '../../src/shared/services/settings';
import { storeTyped, type Typed, type Values } from '../../src/shared/services/storedForm';
import { submitInspection } from '../../src/shared/services/submission';
import { loadWorkspace } from '../../src/shared/services/workspace';
import type { Phone } from './device';

export const CUSTOMER = 'robin@example.com';
export const AGENT = 'agent@example.com';
export const OUTLINE: Shape = { kind: 'rectangle', from: [0.1, 0.2], to: [0.9, 0.8] };

export const APPOINTMENT: Values<AppointmentFields> = {
  customerName: 'Robin Sample',
  customerEmail: CUSTOMER,
  ccEmails: [AGENT],
  street: '42 Alder Court',
  city: 'Sacramento',
  zip: '95821',
  date: '2026-03-10',
  time: '10:00',
  type: 'original',
};

export const PAYMENT: Values<PaymentFields> = {
  amountCents: 20_000,
  method: 'check',
  reference: '1042',
  receivedOn: '2026-03-10',
  payer: 'Robin Sample',
};

export const plainPhoto = (width = 64, height = 48, background = '#8a6b45') =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

/** An inspector's steps on a phone, each through the services that the screens call. */
export function fieldwork(phone: Phone) {
  const work = {
    async categoryId(name = 'Subterranean') {
      return found((await loadCategories(phone.ctx)).find((category) => category.name === name)).id;
    },

    async schedule(changes: Partial<typeof APPOINTMENT> = {}, id = phone.newId()) {
      await saveInspection(phone.ctx, id, { ...APPOINTMENT, ...changes });
      return id;
    },

    async price(
      unitPrice: number,
      { zip = APPOINTMENT.zip, category = 'Subterranean', id = phone.newId() } = {},
    ) {
      await savePrice(phone.ctx, {
        id,
        zip,
        categoryId: await work.categoryId(category),
        unitPrice,
        label: '',
      });
      return id;
    },

    /** Adds a finding, types into it and saves it. */
    async record(inspectionId: string, words: Partial<Typed<FindingFields>> = {}, category?: string) {
      const id = await addFinding(phone.ctx, inspectionId, await work.categoryId(category));
      await storeTyped(phone.ctx, findingForm, id, words);
      await keepFinding(phone.ctx, id);
      return id;
    },

    async stage(findingId: string, bytes?: Uint8Array) {
      return stagePhoto(phone.ctx, findingId, phone.offer(bytes ?? (await plainPhoto())));
    },

    async shoot(findingId: string, bytes?: Uint8Array) {
      const id = await work.stage(findingId, bytes);
      await finishPhoto(phone.ctx, id);
      return id;
    },

    /** Meets every item of the checklist but the findings. */
    async fillIn(inspectionId: string) {
      await storeTyped(phone.ctx, letterheadForm, phone.ctx.inspectorId, sampleLetterhead);
      await storeTyped(phone.ctx, buildingForm, inspectionId, { description: 'One-story house.' });
      await saveStrokes(phone.ctx, inspectionId, [OUTLINE]);
    },

    /** An inspection that is ready for Submit, with one finding and one photo. */
    async inspect(changes: Partial<typeof APPOINTMENT> = {}) {
      const id = await work.schedule(changes);
      const findingId = await work.record(id, { title: 'Mud tubes' });
      const photoId = await work.shoot(findingId);
      await work.fillIn(id);
      return { id, findingId, photoId };
    },

    async submit(changes: Partial<typeof APPOINTMENT> = {}) {
      const ids = await work.inspect(changes);
      await submitInspection(phone.ctx, ids.id);
      return ids;
    },

    async pay(inspectionId: string, changes: Partial<typeof PAYMENT> = {}, id = phone.newId()) {
      await addPayment(phone.ctx, inspectionId, id, { ...PAYMENT, ...changes });
      return id;
    },

    async mailReceipt(inspectionId: string, paymentId: string, recipients = [CUSTOMER], id = phone.newId()) {
      await sendReceipt(phone.ctx, { id, inspectionId, paymentId, recipients });
      return id;
    },

    open: (inspectionId: string) => loadWorkspace(phone.ctx, inspectionId),
    findings: async (inspectionId: string) => (await work.open(inspectionId)).findings,
    status: async (inspectionId: string) => (await work.open(inspectionId)).inspection.status,
  };
  return work;
}
