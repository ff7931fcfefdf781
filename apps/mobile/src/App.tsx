import { DialogHost } from '@shared/components/DialogHost';
import { screenStyles } from '@shared/components/Screen';
import { ToastHost } from '@shared/components/ToastHost';
import { RuntimeContext } from '@shared/hooks/useServices';
import '@shared/i18n';
import { FONT_FILES } from '@shared/theme';
import type { Api } from '@termite/domain';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard, Trouble } from './features/launch/Trouble';
import { useLaunch } from './features/launch/useLaunch';
import { SessionGate } from './navigation/SessionGate';

function Launched({ api }: { api: Api }): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { runtime, trouble, retry } = useLaunch(api);
  if (!fontsLoaded && !fontError) return null;
  if (!runtime)
    return trouble && <Trouble kind={trouble} onRetry={trouble === 'cannotOpen' ? retry : undefined} />;
  return (
    <RuntimeContext value={runtime}>
      <CrashGuard>
        <SessionGate />
      </CrashGuard>
    </RuntimeContext>
  );
}

export function App({ api }: { api: Api }): ReactNode {
  return (
    <GestureHandlerRootView style={screenStyles.page}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="light" />
          <Launched api={api} />
          <ToastHost />
          <DialogHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
