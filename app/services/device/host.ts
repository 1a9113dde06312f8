import * as SplashScreen from 'expo-splash-screen';
import type { i18n as Translator } from 'i18next';

export interface HostNeeds {
  i18n: Translator;
  onFault(error: unknown): void;
}

/** Sets up what surrounds the app, and returns what to call once its first screen is drawn. */
export function prepareHost({ onFault }: HostNeeds): () => void {
  SplashScreen.preventAutoHideAsync().catch(onFault);
  return SplashScreen.hide;
}
