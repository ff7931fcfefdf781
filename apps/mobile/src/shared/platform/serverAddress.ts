import Constants from 'expo-constants';
import { TurboModuleRegistry, type TurboModule } from 'react-native';

interface SourceCode extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** Expo Go is told Metro's address. A development build only knows where its bundle came from. */
function metroHost(): string {
  const { hostUri } = Constants.expoConfig ?? {};
  const source = hostUri ?? TurboModuleRegistry.get<SourceCode>('SourceCode')?.getConstants().scriptURL;
  return source?.match(/^(?:https?:\/\/)?([^/]+):\d+/)?.[1] ?? 'localhost';
}

/**
 * The address built into the app or, in development, the backend beside the Metro server that sent it.
 * babel.config.cjs stops a release build that has no HTTPS address.
 */
export function serverAddress(): string {
  return (
    process.env.EXPO_PUBLIC_API_URL || `http://${metroHost()}:${process.env.EXPO_PUBLIC_API_PORT || 3000}`
  );
}
