import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

import { t } from '@/i18n';
import { showToast } from '@/services/toast';

const SIDE = 1080;
const JPEG_QUALITY = 0.8;
const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] };

/** The address of a temporary square JPEG, or undefined if the user backs out. */
export async function pickSquarePhoto(source: 'camera' | 'library'): Promise<string | undefined> {
  const hasCamera = source === 'camera' && (await requestCameraPermissionsAsync()).granted;
  if (source === 'camera' && !hasCamera) showToast(t('journal.editor.cameraDenied'));
  const { assets } = await (hasCamera ? launchCameraAsync : launchImageLibraryAsync)(OPTIONS);
  return assets?.[0] && cropSquare(assets[0].uri);
}

/** The picker's own cropping is only a request, and browsers have none. */
async function cropSquare(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  const side = Math.min(width, height);
  const [originX, originY] = [Math.floor((width - side) / 2), Math.floor((height - side) / 2)];
  const square = await context
    .crop({ originX, originY, width: side, height: side })
    .resize({ width: Math.min(side, SIDE) })
    .renderAsync();
  return (await square.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}
