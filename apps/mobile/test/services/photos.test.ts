import { LIMITS } from '@termite/domain';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { makeLogo, makeSignature } from '../../../../testing/pictures';
import { found } from '../../src/shared/services/context';
import { setBackground } from '../../src/shared/services/diagram';
import { addFinding, removeFinding, restoreFinding } from '../../src/shared/services/findings';
import { deleteInspection } from '../../src/shared/services/inspections';
import { remember } from '../../src/shared/services/inspectors';
import {
  captionForm,
  changeMarks,
  importPhotos,
  loadPhotos,
  movePhoto,
  removePhoto,
  restorePhoto,
  shiftPhoto,
} from '../../src/shared/services/photos';
import { finishPhoto } from '../../src/shared/services/pictures';
import { purgeRemoved } from '../../src/shared/services/recovery';
import { loadArtwork, setLetterheadPicture } from '../../src/shared/services/settings';
import { storeTyped } from '../../src/shared/services/storedForm';
import { Phone } from '../support/device';
import { OUTLINE, plainPhoto } from '../support/fieldwork';
import { atEveryKillPoint } from '../support/killPoints';
import { orphansOn } from '../support/orphans';
import { expectRefusal, it, repeat } from '../support/phoneTest';

const idsOf = async (phone: Phone, findingId: string) =>
  (await loadPhotos(phone.ctx, findingId)).map(({ id }) => id);

describe('a photo', () => {
  it('is stored at 1600 px with a thumbnail, and its original goes', async ({ phone, work }) => {
    const findingId = await work.record(await work.schedule());
    await work.shoot(findingId, await plainPhoto(2400, 3200));
    const photo = found((await loadPhotos(phone.ctx, findingId))[0]);
    expect(photo.size).toEqual({ width: 1200, height: 1600 });
    expect(await sharp(phone.pathOf(photo.thumbnailPath)).metadata()).toMatchObject({ height: 320 });
    expect(phone.storedFiles()).toEqual([photo.path, photo.thumbnailPath]);
  });

  it('cannot pass ten on a finding by fast shooting, a move or Undo', async ({ phone, work }) => {
    const { id, findingId, photoId } = await work.inspect();
    await removePhoto(phone.ctx, photoId);
    const shots = await Promise.allSettled(Array.from({ length: 13 }, () => work.shoot(findingId)));
    const refusals = shots.flatMap((shot) => (shot.status === 'rejected' ? [shot.reason] : []));
    expect(refusals).toMatchObject(Array(3).fill({ reason: 'photoLimit' }));
    await expectRefusal(restorePhoto(phone.ctx, photoId), 'photoLimit');
    await expectRefusal(
      movePhoto(phone.ctx, await work.shoot(await work.record(id)), findingId),
      'photoLimit',
    );
    expect(await idsOf(phone, findingId)).toHaveLength(10);
    expect(await orphansOn(phone)).toEqual([]);
  });

  it("cannot pass the inspection's limit by a shot or by undoing a finding", async ({ phone, work }) => {
    const { id, findingId } = await work.inspect();
    const bytes = await plainPhoto();
    await removeFinding(phone.ctx, findingId);
    await repeat(LIMITS.photosPerInspection / LIMITS.photosPerFinding, async () => {
      const each = await work.record(id);
      await repeat(LIMITS.photosPerFinding, () => work.stage(each, bytes));
    });
    await expectRefusal(work.stage(await work.record(id)), 'inspectionPhotoLimit');
    await expectRefusal(restoreFinding(phone.ctx, findingId), 'inspectionPhotoLimit');
  });

  it('that cannot be read is named, and does not stop the others', async ({ phone, work }) => {
    const findingId = await work.record(await work.schedule());
    const files = [await plainPhoto(), Buffer.from('not a picture'), await plainPhoto()];
    const picked = files.map((bytes, index) => ({ uri: phone.offer(bytes), name: `IMG_${index}` }));
    const failures = await importPhotos(phone.ctx, findingId, picked);
    expect(failures).toMatchObject([{ name: 'IMG_1', error: { reason: 'unreadablePicture' } }]);
    expect(await idsOf(phone, findingId)).toHaveLength(2);
    expect(await orphansOn(phone)).toEqual([]);
  });

  it('keeps its caption and marks when reordered, removed, restored and moved', async ({ phone, work }) => {
    const { id, findingId, photoId } = await work.inspect();
    const second = await work.shoot(findingId);
    await storeTyped(phone.ctx, captionForm, second, { caption: 'At the sill' });
    await changeMarks(phone.ctx, second, (marks) => [...marks, OUTLINE]);
    await expectRefusal(
      changeMarks(phone.ctx, second, () => Array(LIMITS.marksPerPhoto + 1).fill(OUTLINE)),
      'markLimit',
    );
    await shiftPhoto(phone.ctx, second, -1);
    await removePhoto(phone.ctx, second);
    await restorePhoto(phone.ctx, second);
    expect(await idsOf(phone, findingId)).toEqual([second, photoId]);
    const other = await work.record(id);
    await movePhoto(phone.ctx, second, other);
    expect(await loadPhotos(phone.ctx, other)).toMatchObject([{ caption: 'At the sill', marks: [OUTLINE] }]);
  });

  it('picked while the app was killed joins the finding that asked for it', async ({ phone, work }) => {
    const findingId = await addFinding(phone.ctx, await work.schedule(), await work.categoryId());
    await remember(phone.ctx, 'pickerFindingId', findingId);
    const picked = [{ uri: phone.offer(await plainPhoto()), name: 'IMG_1' }];
    await repeat(2, () => phone.relaunch(picked));
    expect(await idsOf(phone, findingId)).toHaveLength(1);
  });
});

describe('a kill', () => {
  it('at any step of a shot leaves no stray file, and keeps the shot once it is staged', async ({
    phone,
    work,
  }) => {
    const id = await work.schedule();
    await atEveryKillPoint(
      phone,
      () => work.record(id),
      async (findingId, acknowledge) => {
        const photoId = await work.stage(findingId);
        acknowledge();
        await finishPhoto(phone.ctx, photoId);
      },
      async (findingId, acknowledged) => {
        const photos = await loadPhotos(phone.ctx, findingId);
        expect(photos.map(({ size }) => size)).toEqual(acknowledged ? [{ width: 64, height: 48 }] : []);
        expect(await orphansOn(phone)).toEqual([]);
      },
    );
  });

  it('between a shot’s file and its row gives it to the open finding, unless the file is cut short', async ({
    phone,
    work,
  }) => {
    const findingId = await addFinding(phone.ctx, await work.schedule(), await work.categoryId());
    await remember(phone.ctx, 'openFindingId', findingId);
    const [whole, cutShort] = [phone.newId(), phone.newId()];
    await phone.ctx.files.write(`staged/${whole}`, await plainPhoto());
    await phone.ctx.files.write(`staged/${cutShort}`, new Uint8Array());

    expect(await phone.relaunch()).toMatchObject({ findingId });
    expect(await loadPhotos(phone.ctx, findingId)).toMatchObject([{ id: whole, size: { width: 64 } }]);
    expect(phone.storedFiles()).toEqual([`pictures/${whole}.jpg`, `pictures/${whole}.small.jpg`]);
  });

  it('at any step of replacing the logo leaves one whole logo and no stray file', async ({ phone }) => {
    const source = phone.offer(await makeLogo());
    const replace = () => setLetterheadPicture(phone.ctx, 'logo', source);
    await atEveryKillPoint(phone, replace, replace, async () => {
      expect(phone.storedFiles()).toEqual([(await loadArtwork(phone.ctx)).logo?.path]);
      expect(await orphansOn(phone)).toEqual([]);
    });
  });
});

describe('files', () => {
  it('go with a removed photo or finding once Undo is no longer offered', async ({ phone, work }) => {
    const { findingId, photoId } = await work.inspect();
    await work.shoot(findingId);
    await removePhoto(phone.ctx, photoId);
    await purgeRemoved(phone.ctx, photoId);
    expect(phone.storedFiles()).toHaveLength(2);
    await removeFinding(phone.ctx, findingId);
    await phone.relaunch();
    expect(phone.storedFiles()).toEqual([]);
  });

  it('go with a deleted inspection, as do its drafts', async ({ phone, work }) => {
    const { id, findingId, photoId } = await work.inspect();
    await work.stage(findingId);
    await repeat(2, async () => setBackground(phone.ctx, id, phone.offer(await plainPhoto())));
    await storeTyped(phone.ctx, captionForm, photoId, { caption: 'x'.repeat(301) });
    await deleteInspection(phone.ctx, id);
    expect([phone.storedFiles(), await orphansOn(phone)]).toEqual([[], []]);
  });

  it('keep a signature transparent, and keep it when its replacement is unreadable', async ({ phone }) => {
    await setLetterheadPicture(phone.ctx, 'signature', phone.offer(await makeSignature()));
    await expectRefusal(
      setLetterheadPicture(phone.ctx, 'signature', phone.offer(Buffer.from('x'))),
      'unreadablePicture',
    );
    const path = String((await loadArtwork(phone.ctx)).signature?.path);
    expect(phone.storedFiles()).toEqual([path]);
    expect(await sharp(phone.pathOf(path)).metadata()).toMatchObject({ format: 'png', hasAlpha: true });
  });
});
