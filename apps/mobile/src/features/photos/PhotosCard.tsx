import { useNavigation } from '@react-navigation/native';
import { AppText } from '@shared/components/AppText';
import { Button } from '@shared/components/Button';
import { MarkedPhoto } from '@shared/components/drawing/MarkedPhoto';
import { Icon } from '@shared/components/Icon';
import { Card, Column, Heading, Row, Strip } from '@shared/components/Layout';
import { Tappable } from '@shared/components/Tappable';
import { useServices } from '@shared/hooks/useServices';
import { pickFromLibrary } from '@shared/platform/picker';

import type { Photo } from '@shared/services/findingRows';
import { colors } from '@shared/theme';
import { LIMITS } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styles } from './photoStyles';
import { addFromPicker } from './usePhotos';

interface Props {
  inspectionId: string;
  findingId: string;
  photos: Photo[];
  readOnly: boolean;
  guard(action: () => Promise<unknown>): Promise<void>;
}

export function PhotosCard({ inspectionId, findingId, photos, readOnly, guard }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ctx = useServices();

  const room = LIMITS.photosPerFinding - photos.length;
  const pick = (): Promise<void> => guard(() => addFromPicker(ctx, findingId, () => pickFromLibrary(room)));
  return (
    <Card gap="sm" style={styles.card}>
      <Row>
        <Column grow style={styles.tight}>
          <Heading>{t('photos.title')}</Heading>
          <AppText face="caption" quiet>
            {t('photos.count', { taken: photos.length, max: LIMITS.photosPerFinding })}
          </AppText>
        </Column>
        {!readOnly && (
          <Button
            look="soft"
            icon="image-multiple-outline"
            label={t('photos.library')}
            disabled={room <= 0}
            onPress={pick}
          />
        )}
      </Row>
      {photos.length > 0 && (
        <Strip gap={10}>
          {photos.map((photo, index) => (
            <Tappable
              key={photo.id}
              aria-label={t('photos.open', { number: index + 1, caption: photo.caption })}
              onPress={() => navigation.navigate('Photo', { inspectionId, findingId, photoId: photo.id })}
              style={styles.tile}
            >
              <MarkedPhoto photo={photo} thumbnail style={styles.square}>
                {!photo.size && (
                  <View testID="resizing" style={styles.corner}>
                    <Icon name="timer-sand" size={16} color={colors.onColor} />
                  </View>
                )}
              </MarkedPhoto>
              {photo.caption !== '' && (
                <AppText face="caption" quiet numberOfLines={1}>
                  {photo.caption}
                </AppText>
              )}
            </Tappable>
          ))}
        </Strip>
      )}
    </Card>
  );
}
