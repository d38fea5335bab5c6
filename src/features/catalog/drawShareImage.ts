import {
  FilterMode,
  FontWeight,
  ImageFormat,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkParagraph,
  type SkRect,
} from '@shopify/react-native-skia';

import type {FontService} from '../../services/FontService';
import type {ThemeColors} from '../../theme/tokens';

const IMAGE_WIDTH = 1080;
const MAX_PHOTO_HEIGHT = 1440;
const PADDING = 56;
const TEXT_WIDTH = IMAGE_WIDTH - 2 * PADDING;
const FOOTER_HEIGHT = 144;
const LOGO_HEIGHT = 80;
const MAX_LOGO_WIDTH = 240;
const LOGO_GAP = 20;
const JPEG_QUALITY = 90;

export type ProductCaption = {title: string; subtitle: string; price: string; priceTerms: string};

type ShareImageContent = {
  caption: ProductCaption;
  companyName: string;
  colors: ThemeColors;
  photoBase64: string | null;
  logoBase64: string | null;
};

type TextBlock = {
  text: string;
  fontSize: number;
  color: string;
  isBold?: boolean;
  maxLines?: number;
};

function decodeImage(base64: string | null): SkImage | null {
  return base64 === null ? null : Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
}

async function layOutText(
  fonts: FontService,
  {text, fontSize, color, isBold, maxLines = 1}: TextBlock,
  width: number,
): Promise<SkParagraph> {
  const builder = await fonts.createParagraphBuilder({maxLines, ellipsis: '…'});
  const fontStyle = {weight: isBold ? FontWeight.Bold : FontWeight.Normal};
  const paragraph = builder
    .pushStyle({fontSize, fontStyle, color: Skia.Color(color)})
    .addText(text)
    .build();
  paragraph.layout(width);
  return paragraph;
}

/** Stacks the caption's non-empty lines from top. */
async function layOutCaption(
  fonts: FontService,
  {caption, colors}: ShareImageContent,
  top: number,
) {
  const blocks = [
    {
      text: caption.title,
      fontSize: 56,
      color: colors.text,
      isBold: true,
      maxLines: 4,
      marginTop: 44,
    },
    {text: caption.subtitle, fontSize: 34, color: colors.textMuted, maxLines: 2, marginTop: 4},
    {text: caption.price, fontSize: 72, color: colors.accent, isBold: true, marginTop: 20},
    {text: caption.priceTerms, fontSize: 34, color: colors.textMuted, maxLines: 2, marginTop: 0},
  ];
  const lines = [];
  let bottom = top;
  for (const block of blocks.filter(({text}) => text !== '')) {
    const paragraph = await layOutText(fonts, block, TEXT_WIDTH);
    lines.push({paragraph, y: bottom + block.marginTop});
    bottom += block.marginTop + Math.ceil(paragraph.getHeight());
  }
  return {lines, bottom};
}

/** Draws the whole image, centered in frame. */
function drawFittedImage(canvas: SkCanvas, image: SkImage, frame: SkRect) {
  const scale = Math.min(frame.width / image.width(), frame.height / image.height());
  const width = image.width() * scale;
  const height = image.height() * scale;
  canvas.drawImageRectOptions(
    image,
    Skia.XYWHRect(0, 0, image.width(), image.height()),
    Skia.XYWHRect(
      frame.x + (frame.width - width) / 2,
      frame.y + (frame.height - height) / 2,
      width,
      height,
    ),
    FilterMode.Linear,
    MipmapMode.Linear,
  );
}

async function drawFooter(
  canvas: SkCanvas,
  fonts: FontService,
  {companyName, colors, logoBase64}: ShareImageContent,
  top: number,
) {
  const dividerPaint = Skia.Paint();
  dividerPaint.setColor(Skia.Color(colors.border));
  canvas.drawRect(Skia.XYWHRect(PADDING, top, TEXT_WIDTH, 2), dividerPaint);

  const centerY = top + FOOTER_HEIGHT / 2;
  const logo = decodeImage(logoBase64);
  let nameX = PADDING;
  if (logo !== null) {
    const logoWidth = Math.min(MAX_LOGO_WIDTH, (LOGO_HEIGHT * logo.width()) / logo.height());
    drawFittedImage(
      canvas,
      logo,
      Skia.XYWHRect(PADDING, centerY - LOGO_HEIGHT / 2, logoWidth, LOGO_HEIGHT),
    );
    nameX += logoWidth + LOGO_GAP;
  }
  const nameBlock = {text: companyName, fontSize: 38, color: colors.text, isBold: true};
  const name = await layOutText(fonts, nameBlock, IMAGE_WIDTH - PADDING - nameX);
  name.paint(canvas, nameX, centerY - name.getHeight() / 2);
}

/**
 * Draws the photo above the caption and the company's logo, and returns a JPEG in base64.
 * The caption is part of the image because WeChat drops text that is shared beside one.
 */
export async function drawShareImage(
  fonts: FontService,
  content: ShareImageContent,
): Promise<string> {
  const photo = decodeImage(content.photoBase64);
  const photoHeight =
    photo === null
      ? 0
      : Math.min(MAX_PHOTO_HEIGHT, Math.round((IMAGE_WIDTH * photo.height()) / photo.width()));
  const caption = await layOutCaption(fonts, content, photoHeight);
  const footerTop = caption.bottom + PADDING;
  const imageHeight = footerTop + FOOTER_HEIGHT;

  const surface = Skia.Surface.Make(IMAGE_WIDTH, imageHeight);
  if (surface === null) {
    throw new Error(`Cannot allocate a surface with width=${IMAGE_WIDTH}, height=${imageHeight}`);
  }
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(content.colors.white));
  if (photo !== null) {
    drawFittedImage(canvas, photo, Skia.XYWHRect(0, 0, IMAGE_WIDTH, photoHeight));
  }
  caption.lines.forEach(({paragraph, y}) => paragraph.paint(canvas, PADDING, y));
  await drawFooter(canvas, fonts, content, footerTop);
  const jpegBase64 = surface.makeImageSnapshot().encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  surface.dispose();
  return jpegBase64;
}
