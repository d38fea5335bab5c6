import {readMediaFile} from '../../database/mediaFiles';
import {createThemeColors} from '../../theme/createThemeColors';
import {localApi, withAccount} from '../localApi';
import {drawShareImage, type ProductCaption} from './drawShareImage';

const shareApi = localApi.injectEndpoints({
  endpoints: build => ({
    /** Returns the path of the JPEG, which the next call overwrites. */
    createShareImage: build.mutation<
      string,
      {caption: ProductCaption; imageUrl: string | undefined}
    >({
      queryFn: withAccount(async (context, {caption, imageUrl}) => {
        const {company, directory, services} = context;
        const photo = await readMediaFile(context, imageUrl, 'large');
        const logo = await readMediaFile(context, company.logoUrl, 'large');
        const jpegBase64 = await drawShareImage(services.fonts, {
          caption,
          companyName: company.name,
          colors: createThemeColors('light', company),
          photoBase64: photo?.base64 ?? null,
          logoBase64: logo?.base64 ?? null,
        });
        const path = `${directory}/shared-product.jpg`;
        await services.files.writeBase64(path, jpegBase64);
        return path;
      }),
    }),
  }),
});

export const {useCreateShareImageMutation} = shareApi;
