import { Platform } from 'react-native';
import type { UploadFile } from './uploadMedia';

export interface PhotoPicker {
  /** The photo's address on the phone, or undefined if the shopper backs out. Rejects when the camera is not allowed. */
  pick(source: 'camera' | 'library'): Promise<string | undefined>;
  /** Undefined once the photo is gone: a phone may empty its cache, and a browser forgets it on reloading. */
  fileAt(uri: string): Promise<UploadFile | undefined>;
}

export function createPhotoPicker(): PhotoPicker {
  const browserFiles = new Map<string, Blob | undefined>();

  return {
    async pick(source) {
      const picker = await import('expo-image-picker');
      if (source === 'camera' && !(await picker.requestCameraPermissionsAsync()).granted) throw new Error('The camera is not allowed');
      const { assets } = await (source === 'camera' ? picker.launchCameraAsync : picker.launchImageLibraryAsync)({
        mediaTypes: 'images',
        quality: 0.7,
        // An iPhone would otherwise hand over HEIC, which the server cannot decode.
        preferredAssetRepresentationMode: picker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      const photo = assets?.[0];
      if (photo) browserFiles.set(photo.uri, photo.file);
      return photo?.uri;
    },
    async fileAt(uri) {
      if (Platform.OS === 'web') return browserFiles.get(uri);
      const { File } = await import('expo-file-system');
      return new File(uri).exists ? { uri, name: 'photo.jpg', type: 'image/jpeg' } : undefined;
    },
  };
}
