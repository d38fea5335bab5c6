import {findMediaFile} from '../../database/mediaFiles';
import {createThemeColors} from '../../theme/createThemeColors';
import {type AccountContext, localApi, withAccount} from '../localApi';
import {drawShareImage, type ProductCaption} from './drawShareImage';

/** Returns the cached image of url in base64, or null when it is not on this device. */
async function readCachedImage(
  {db, services: {files}}: AccountContext,
  url: string | null | undefined,
): Promise<string | null> {
  const mediaFile = url ? await findMediaFile(db, url, 'large') : null;
  return mediaFile && (await files.exists(mediaFile.path))
    ? files.readBase64(mediaFile.path)
    : null;
}

const shareApi = localApi.injectEndpoints({
  endpoints: build => ({
    /** Returns the path of the JPEG, which the next call overwrites. */
    createShareImage: build.mutation<
      string,
      {caption: ProductCaption; imageUrl: string | undefined}
    >({
      queryFn: withAccount(async (context, {caption, imageUrl}) => {
        const {company, directory, services} = context;
        const jpegBase64 = await drawShareImage(services.fonts, {
          caption,
          companyName: company.name,
          colors: createThemeColors('light', company),
          photoBase64: await readCachedImage(context, imageUrl),
          logoBase64: await readCachedImage(context, company.logoUrl),
        });
        const path = `${directory}/shared-product.jpg`;
        await services.files.writeBase64(path, jpegBase64);
        return path;
      }),
    }),
  }),
});

export const {useCreateShareImageMutation} = shareApi;
