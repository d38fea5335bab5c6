import {FilterMode, ImageFormat, MipmapMode, Skia} from '@shopify/react-native-skia';

import {baseColors} from '../theme/tokens';

/** A line's photo is 40 pt wide, so this prints at 288 dpi. */
const PHOTO_EDGE = 160;
const JPEG_QUALITY = 80;

/** Returns an image's central square as a small JPEG in base64, or null if it is not decodable. */
export function shrinkPhoto(imageBase64: string): string | null {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(imageBase64));
  const surface = image && Skia.Surface.Make(PHOTO_EDGE, PHOTO_EDGE);
  if (image === null || surface === null) {
    return null;
  }

  const edge = Math.min(image.width(), image.height());
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(baseColors.light.surfaceRaised));
  canvas.drawImageRectOptions(
    image,
    Skia.XYWHRect((image.width() - edge) / 2, (image.height() - edge) / 2, edge, edge),
    Skia.XYWHRect(0, 0, PHOTO_EDGE, PHOTO_EDGE),
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  const snapshot = surface.makeImageSnapshot();
  const jpegBase64 = snapshot.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  [snapshot, surface, image].forEach(resource => resource.dispose());
  return jpegBase64;
}
