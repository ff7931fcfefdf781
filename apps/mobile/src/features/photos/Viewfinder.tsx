import { IconButton } from '@shared/components/Button';
import { Row } from '@shared/components/Layout';
import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { styles } from './photoStyles';

/** expo-camera's zoom runs from 0 to 1. Android multiplies it by the lens's limit, so 0.1 of an 8× lens does nothing. */
const ZOOM_STEP = 0.15;
const ZOOM_PER_DOUBLING = 0.2;
/** A camera's first frames are dark, so a tap that came early waits this much longer. */
const WARM_UP_MS = 400;

export function Viewfinder({ ref, onFailure }: { ref: Ref<CameraView>; onFailure(): void }): ReactNode {
  const { t } = useTranslation();
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);
  const [front, setFront] = useState(false);
  const [zoom, setZoom] = useState(0);
  const zoomAtPinch = useRef(0);
  const zoomTo = (wanted: number): void => setZoom(Math.min(1, Math.max(0, Number(wanted.toFixed(3)))));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => (zoomAtPinch.current = zoom))
    .onUpdate(({ scale }) => zoomTo(zoomAtPinch.current + Math.log2(scale) * ZOOM_PER_DOUBLING));

  return (
    <>
      <GestureDetector gesture={pinch}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <CameraView
            // Asked for a shot before it has started, Android's camera never answers.
            ref={ready ? ref : null}
            onCameraReady={() => setTimeout(() => setReady(true), WARM_UP_MS)}
            facing={front ? 'front' : 'back'}
            enableTorch={torch}
            zoom={zoom}
            responsiveOrientationWhenOrientationLocked
            onMountError={onFailure}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </GestureDetector>
      <Row style={styles.tools}>
        <IconButton
          main
          role="switch"
          aria-checked={torch}
          look={torch ? 'lit' : 'onNight'}
          icon={torch ? 'flashlight' : 'flashlight-off'}
          label={t('camera.torch')}
          onPress={() => setTorch(!torch)}
        />
        <Row>
          <IconButton
            main
            look="onNight"
            icon="magnify-minus-outline"
            label={t('photos.zoomOut')}
            disabled={zoom === 0}
            onPress={() => zoomTo(zoom - ZOOM_STEP)}
          />
          <IconButton
            main
            look="onNight"
            icon="magnify-plus-outline"
            label={t('photos.zoomIn')}
            disabled={zoom === 1}
            onPress={() => zoomTo(zoom + ZOOM_STEP)}
          />
        </Row>
        <IconButton
          main
          look="onNight"
          icon="camera-flip-outline"
          label={t('camera.flip')}
          onPress={() => setFront(!front)}
        />
      </Row>
    </>
  );
}
