import { usePreventRemove } from '@react-navigation/native';
import { AppText } from '@shared/components/AppText';
import { Button } from '@shared/components/Button';
import { MarkedPhoto } from '@shared/components/drawing/MarkedPhoto';
import { Icon } from '@shared/components/Icon';
import { Column, Row } from '@shared/components/Layout';
import { ActionBar, Screen } from '@shared/components/Screen';
import { Tappable } from '@shared/components/Tappable';
import { useAction } from '@shared/hooks/useAction';
import { usePermissionNotice } from '@shared/hooks/usePermissionNotice';
import { useServices } from '@shared/hooks/useServices';
import { pickFromLibrary, requireCamera, shootWithSystemCamera } from '@shared/platform/picker';
import type { ScreenProps } from '@shared/routes';
import { colors } from '@shared/theme';
import { LIMITS } from '@termite/domain';
import type { CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { styles } from './photoStyles';
import { addFromPicker, usePhotos } from './usePhotos';
import { useShutter } from './useShutter';
import { Viewfinder } from './Viewfinder';

export function CameraScreen({ route, navigation }: ScreenProps<'Camera'>): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const { findingId } = route.params;
  const camera = useRef<CameraView>(null);
  const { shoot, pending, stored } = useShutter(camera, findingId);
  const photos = usePhotos(findingId) ?? [];
  const { notice, guard } = usePermissionNotice();
  const [failed, setFailed] = useState(false);

  // Closing the camera would lose the shots that it is still taking, so leaving waits for them.
  const [leaving, setLeaving] = useState(false);
  usePreventRemove(pending > 0, () => setLeaving(true));
  useEffect(() => void (leaving && pending === 0 && navigation.goBack()), [leaving, pending, navigation]);

  const systemCamera = useAction(() =>
    guard(() => requireCamera().then(() => addFromPicker(ctx, findingId, shootWithSystemCamera))),
  );
  function fallBack(): void {
    setFailed(true);
    systemCamera.run();
  }

  // A shot is stored a moment before the list of photos has it.
  const known = new Set([...photos.map(({ id }) => id), ...stored]);
  const taken = Math.min(known.size + pending, LIMITS.photosPerFinding);
  const room = LIMITS.photosPerFinding - taken;
  const last = photos.at(-1);
  return (
    <Screen night title={t('photos.count', { taken, max: LIMITS.photosPerFinding })}>
      <View style={styles.stage}>
        {failed ? (
          <AppText color={colors.onColor} centered style={styles.failed}>
            {t('camera.cannotStart')}
          </AppText>
        ) : (
          <Viewfinder ref={camera} onFailure={fallBack} />
        )}
      </View>
      <ActionBar night>
        {notice}
        <Row style={styles.spread}>
          <Column style={styles.side}>
            <Tappable
              aria-label={t('photos.library')}
              disabled={room === 0}
              onPress={() => guard(() => addFromPicker(ctx, findingId, () => pickFromLibrary(room)))}
              style={styles.lastShot}
            >
              {last && <MarkedPhoto photo={last} thumbnail style={StyleSheet.absoluteFill} />}
              <View style={last && styles.corner}>
                <Icon name="image-multiple-outline" size={last ? 16 : 32} color={colors.onColor} />
              </View>
            </Tappable>
          </Column>
          <Tappable
            aria-label={t('camera.shutter')}
            disabled={room === 0 || leaving}
            onPress={failed ? systemCamera.run : shoot}
            style={styles.shutter}
          >
            <View style={styles.shutterCore} />
          </Tappable>
          <Button main label={t('done')} onPress={() => navigation.goBack()} style={styles.side} />
        </Row>
      </ActionBar>
    </Screen>
  );
}
