import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useServices} from '../services/ServicesContext';
import {Badge} from './Badge';
import {ErrorState} from './ErrorState';

type Props = {
  path: string;
  /** Keeps the page number above the home indicator. */
  isAtScreenBottom?: boolean;
  /** Must mount this component again. */
  onRetry: () => void;
};

export function PdfPages({path, isAtScreenBottom = false, onRetry}: Props) {
  const {t} = useTranslation();
  const {files, views} = useServices();
  const insets = useSafeAreaInsets();
  const [position, setPosition] = useState({pageNumber: 1, pageCount: 1});
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return <ErrorState onRetry={onRetry} />;
  }
  return (
    <View className="flex-1 bg-gray-soft">
      <views.PdfView
        uri={files.getUri(path)}
        onPageChange={(pageNumber, pageCount) => setPosition({pageNumber, pageCount})}
        onError={() => setHasFailed(true)}
      />
      {position.pageCount > 1 && (
        <View
          className="absolute bottom-3 self-center"
          style={isAtScreenBottom && {marginBottom: insets.bottom}}>
          <Badge tone="gray" label={t('common.pageNumber', position)} />
        </View>
      )}
    </View>
  );
}
