import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {useListDocumentsQuery} from '../../features/library/libraryApi';
import type {ScreenProps} from '../../navigation/types';
import {CellularConsentDialog} from './components/CellularConsentDialog';
import {DocumentActions} from './components/DocumentActions';
import {DocumentViewer} from './viewers/DocumentViewer';
import {useIsFullHeightVideo} from './viewers/useIsFullHeightVideo';

/** Replaces the header and the status bar with a floating Back button. */
function FloatingHeader({onBack}: {onBack: () => void}) {
  const {t} = useTranslation();
  const {top, left} = useSafeAreaInsets();

  return (
    <View className="absolute z-10 p-3" style={{top, left}}>
      <StatusBar hidden />
      <IconButton
        variant="floating"
        icon="chevron-back"
        label={t('common.back')}
        onPress={onBack}
      />
    </View>
  );
}

export function DocumentScreen({navigation, route}: ScreenProps<'Document'>) {
  const {t} = useTranslation();
  const {data: documents, isError, refetch} = useListDocumentsQuery();
  const document = documents?.find(({id}) => id === route.params.documentId);
  const isFullHeight = useIsFullHeightVideo(document);

  function renderContent() {
    if (documents === undefined) {
      return isError ? <ErrorState onRetry={refetch} /> : <LoadingState />;
    }
    if (document === undefined) {
      return (
        <EmptyState
          icon="document-outline"
          tone="gray"
          title={t('library.viewer.notFoundTitle')}
          message={t('library.viewer.notFoundMessage')}
        />
      );
    }
    return <DocumentViewer key={document.id} document={document} />;
  }

  return (
    <Screen
      maxColumnCount={1}
      header={
        isFullHeight ? (
          <FloatingHeader onBack={() => navigation.goBack()} />
        ) : (
          <Header
            title={document?.title ?? t('library.title')}
            actions={document && <DocumentActions document={document} color="onBrand" />}
          />
        )
      }>
      {renderContent()}
      <CellularConsentDialog />
    </Screen>
  );
}
