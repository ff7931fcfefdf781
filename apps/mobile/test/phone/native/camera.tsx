import { setImmediate as nextTurn } from 'node:timers/promises';
import { Component } from 'react';
import { View } from 'react-native';
import { phone } from './phone';
import { cachedPicture } from './pictures';

const permission = () => ({ granted: phone.cameraPermission === 'granted' });

export const Camera = {
  getCameraPermissionsAsync: async () => permission(),
  async requestCameraPermissionsAsync() {
    if (phone.cameraPermission === 'undetermined') phone.cameraPermission = phone.cameraAnswer;
    return permission();
  },
};

export class CameraView extends Component<{ onCameraReady?(): void; onMountError?(): void }> {
  private busy = false;

  componentDidMount() {
    if (phone.camera === 'cannotStart') this.props.onMountError?.();
    else if (phone.camera !== 'starting') this.props.onCameraReady?.();
  }

  /** Android never answers while it is starting, and iOS refuses a shot during another. */
  async takePictureAsync() {
    if (phone.camera !== 'works') await new Promise(() => undefined);
    if (this.busy || phone.shotsToRefuse-- > 0) throw new Error('Camera is not ready yet');
    this.busy = true;
    await nextTurn();
    this.busy = false;
    return cachedPicture({ sideways: true });
  }

  render() {
    return <View testID="camera" {...this.props} />;
  }
}
