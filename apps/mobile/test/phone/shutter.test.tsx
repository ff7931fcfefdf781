import { expect, jest, test } from '@jest/globals';
import { ServicesContext } from '@shared/hooks/useServices';
import type { Context } from '@shared/services/context';
import { useDialogs } from '@store/dialog';
import { act, renderHook } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { useShutter } from '../../src/features/photos/useShutter';
import { phone } from './native/phone';

jest.useFakeTimers();

test.each([
  ['never answers', { camera: 'hangs' }],
  ['refuses every shot', { shotsToRefuse: Infinity }],
])('a camera that %s is given up on, so that its screen can be left', async (_, fault) => {
  Object.assign(phone, fault);
  useDialogs.setState({ queue: [] });
  const camera = { current: new CameraView({}) };
  const { result } = renderHook(() => useShutter(camera, 'finding'), {
    wrapper: ({ children }) => <ServicesContext value={{} as Context}>{children}</ServicesContext>,
  });
  act(() => result.current.shoot());
  expect(result.current.pending).toBe(1);
  await act(() => jest.runAllTimersAsync());
  expect(result.current.pending).toBe(0);
  expect(useDialogs.getState().queue).toMatchObject([{ title: 'No photo was taken' }]);
});
