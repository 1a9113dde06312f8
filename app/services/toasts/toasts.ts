import Toast from 'react-native-toast-message';
import type { Tone } from '../../utils/theme';

export interface ToastMessage {
  text: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export interface Toasts {
  show(message: ToastMessage): void;
}

const READING_MS = { least: 4_000, perCharacter: 70 };

export const createToasts = (): Toasts => ({
  show: message =>
    Toast.show({
      type: 'message',
      props: message,
      visibilityTime: Math.max(READING_MS.least, message.text.length * READING_MS.perCharacter),
    }),
});
