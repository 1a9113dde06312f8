/** expo-camera's names for the symbologies that the app reads. */
export type Symbology = 'ean13' | 'ean8' | 'upc_a' | 'upc_e' | 'code128' | 'qr' | 'datamatrix';

export const PRODUCT_SYMBOLOGIES: Symbology[] = ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'qr', 'datamatrix'];

export type Box = Record<'x' | 'y' | 'width' | 'height', number>;

export interface CameraFeedProps {
  /** Keep its identity steady: a new list restarts the camera. */
  symbologies: Symbology[];
  torch: boolean;
  /** The frame drawn over the picture. The web's feed reads only the codes whose middle is inside it. */
  aim: { current: { getBoundingClientRect(): Box } | null };
  /** Called for every frame in which a code is read, so many times for one code. `atMs` is on a clock that never goes back. */
  onRead: (code: string, symbology: string, atMs: number) => void;
  onReady: (facts: { hasTorch: boolean }) => void;
  onFailed: () => void;
}
