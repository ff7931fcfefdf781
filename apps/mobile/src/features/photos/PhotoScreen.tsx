import { IconButton } from '@shared/components/Button';
import { MarkedPhoto } from '@shared/components/drawing/MarkedPhoto';
import { TextField } from '@shared/components/forms/TextField';
import { Row } from '@shared/components/Layout';
import { Notice } from '@shared/components/Notice';
import { ActionBar, Screen } from '@shared/components/Screen';
import { useMeasured } from '@shared/hooks/useMeasured';
import { useServices } from '@shared/hooks/useServices';
import { useStoredForm } from '@shared/hooks/useStoredForm';
import { useWorkspace } from '@shared/hooks/useWorkspace';
import type { ScreenProps } from '@shared/routes';
import { captionForm } from '@shared/services/photos';
import { finishPhoto } from '@shared/services/pictures';
import { fitInside } from '@termite/domain';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { ResumableZoom, type ResumableZoomRefType, type SwipeDirection } from 'react-native-zoom-toolkit';
import { PhotoActions } from './PhotoActions';
import { styles } from './photoStyles';

const ZOOMED = 2.5;

function Caption({ photoId, readOnly }: { photoId: string; readOnly: boolean }): ReactNode {
  const { t } = useTranslation();
  const form = useStoredForm(captionForm, photoId);
  return form && <TextField form={form} name="caption" label={t('photos.caption')} readOnly={readOnly} />;
}

/** The full-screen viewer, with a photo's caption and what can be done to it. */
export function PhotoScreen({ route, navigation }: ScreenProps<'Photo'>): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const { inspectionId, findingId, photoId } = route.params;
  const workspace = useWorkspace(inspectionId);
  const photos = workspace?.findings.find(({ id }) => id === findingId)?.photos ?? [];
  const [stage, measure] = useMeasured();
  const zoom = useRef<ResumableZoomRefType>(null);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  if (!photo || !workspace) return <Screen night title={t('photos.photo')} />;

  const { locked } = workspace.inspection;
  const turn = (by: number): void => navigation.setParams({ photoId: photos[index + by]?.id ?? photoId });
  const swipe = (direction: SwipeDirection): void => turn({ left: 1, right: -1, up: 0, down: 0 }[direction]);
  // The zoom view calls this on the UI thread, where a plain function would crash the app.
  const onSwipe = (direction: SwipeDirection): void => {
    'worklet';
    scheduleOnRN(swipe, direction);
  };
  const toggleZoom = (): void => zoom.current?.zoom(zoom.current.getState().scale > 1 ? 1 : ZOOMED);
  const box = stage && fitInside(photo.size ?? stage, stage);
  return (
    <Screen
      night
      title={t('photos.position', { number: index + 1, of: photos.length })}
      action={
        <IconButton
          look="onNight"
          icon="magnify-plus-outline"
          label={t('photos.zoom')}
          onPress={toggleZoom}
        />
      }
    >
      <View onLayout={measure} style={styles.stage}>
        <View style={StyleSheet.absoluteFill}>
          {box && (
            <ResumableZoom key={photoId} ref={zoom} extendGestures onSwipe={onSwipe}>
              <MarkedPhoto photo={photo} style={{ width: box.width, height: box.height }} />
            </ResumableZoom>
          )}
        </View>
        {photos.length > 1 && (
          <Row style={styles.tools}>
            <IconButton
              look="onNight"
              icon="chevron-left"
              label={t('photos.previous')}
              disabled={index === 0}
              onPress={() => turn(-1)}
            />
            <IconButton
              look="onNight"
              icon="chevron-right"
              label={t('photos.next')}
              disabled={index === photos.length - 1}
              onPress={() => turn(1)}
            />
          </Row>
        )}
      </View>
      <ActionBar>
        {!photo.size && (
          <Notice
            tone="warning"
            text={t('photos.unfinished')}
            action={t('tryAgain')}
            onPress={() => finishPhoto(ctx, photoId)}
          />
        )}
        <Caption key={photoId} photoId={photoId} readOnly={locked} />
        {!locked && (
          <PhotoActions
            workspace={workspace}
            photos={photos}
            photo={photo}
            onShow={(next) => navigation.setParams({ photoId: next })}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
