import Constants from 'expo-constants';

/** The address built into the app or, in development, the backend beside the Metro server that sent it. */
export function serverAddress(): string {
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return process.env.EXPO_PUBLIC_API_URL || `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT || 3000}`;
}
