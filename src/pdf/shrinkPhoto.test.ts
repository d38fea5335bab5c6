import {readFileSync} from 'node:fs';

import {Skia} from '@shopify/react-native-skia';

import {shrinkPhoto} from './shrinkPhoto';

test('turns a wide image into a square of 160 pixels', () => {
  const jpegBase64 = shrinkPhoto(readFileSync('dev/demo/branding/background.webp', 'base64'));

  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(jpegBase64));
  expect([image.width(), image.height()]).toEqual([160, 160]);
});
