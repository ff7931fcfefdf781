import { Button } from '@shared/components/Button';
import { FieldFrame, fieldStyles } from '@shared/components/forms/FieldFrame';
import { TextField } from '@shared/components/forms/TextField';
import { Card, Row } from '@shared/components/Layout';
import { StoredImage } from '@shared/components/StoredImage';
import { usePermissionNotice } from '@shared/hooks/usePermissionNotice';
import { useRecords } from '@shared/hooks/useRecords';
import { useServices } from '@shared/hooks/useServices';
import { letterheadForm, loadArtwork, setLetterheadPicture, type Artwork } from '@shared/services/settings';
import { pickArtwork } from '@shared/utils/pickArtwork';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SettingsForm } from './SettingsForm';

function PictureField({ which }: { which: keyof Artwork }): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const picture = useRecords('artwork', loadArtwork)?.[which];
  const { notice, guard } = usePermissionNotice();
  const label = t(`letterhead.${which}.label`);
  const store = (uri: string | null): Promise<void> => setLetterheadPicture(ctx, which, uri);
  return (
    <FieldFrame label={label}>
      {picture && (
        <View style={fieldStyles.box}>
          <StoredImage path={picture.path} label={label} contentFit="contain" style={{ height: 88 }} />
        </View>
      )}
      {notice}
      <Row>
        <Button
          grow
          look="soft"
          icon="image-outline"
          label={t(`letterhead.${which}.choose`)}
          onPress={() => guard(() => pickArtwork(store))}
        />
        {picture && (
          <Button
            look="softRed"
            label={t('remove')}
            aria-label={t('removeNamed', { name: label })}
            onPress={() => store(null)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

export function LetterheadScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsForm title={t('letterhead.title')} spec={letterheadForm}>
      {(form) => (
        <>
          <Card title={t('letterhead.header')}>
            <TextField form={form} name="companyName" kind="name" label={t('letterhead.companyName')} />
            <TextField form={form} name="licenceNo" kind="name" label={t('letterhead.licence')} />
            <TextField form={form} name="addressBlock" kind="paragraphs" label={t('letterhead.address')} />
            <PictureField which="logo" />
          </Card>
          <Card title={t('letterhead.footer')}>
            <TextField
              form={form}
              name="footerText"
              kind="paragraphs"
              label={t('letterhead.statement')}
              hint={t('letterhead.statementHint')}
            />
            <PictureField which="signature" />
          </Card>
        </>
      )}
    </SettingsForm>
  );
}
