import {useTranslation} from 'react-i18next';

import {IconBox} from '../../../components/IconBox';
import {ListSheet} from '../../../components/ListSheet';
import {MediaImage} from '../../../components/MediaImage';
import {Row} from '../../../components/Row';
import {getVariantName} from '../../../domain/variants';
import type {AmbiguousScan} from '../../../features/scanning/useScanHandler';

type Props = {
  scan: AmbiguousScan;
  /** Receives null when the user closes the sheet. */
  onResolve: (skuId: string | null) => void;
};

export function SkuChooserSheet({scan: {code, matches}, onResolve}: Props) {
  const {t} = useTranslation();

  return (
    <ListSheet
      title={t('catalog.scanner.choose', {code})}
      items={matches}
      getKey={({sku}) => sku.id}
      renderRow={({sku, product}) => (
        <Row
          title={getVariantName(sku, product.attributes) || product.name}
          subtitle={product.attributes.length > 0 ? `${product.name}\n${sku.code}` : sku.code}
          leading={
            <MediaImage
              url={product.imageUrls[0]}
              size="thumbnail"
              className="h-12 w-12 rounded-input"
            />
          }
          trailing={<IconBox icon="add" />}
          onPress={() => onResolve(sku.id)}
        />
      )}
      onClose={() => onResolve(null)}
    />
  );
}
