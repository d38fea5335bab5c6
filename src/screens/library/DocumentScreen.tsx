import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {Header} from '../../components/Header';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {useListDocumentsQuery} from '../../features/library/libraryApi';
import type {ScreenProps} from '../../navigation/types';
import {CellularConsentDialog} from './components/CellularConsentDialog';
import {DocumentActions} from './components/DocumentActions';
import {DocumentViewer} from './viewers/DocumentViewer';

export function DocumentScreen({route}: ScreenProps<'Document'>) {
  const {t} = useTranslation();
  const {data: documents, isError, refetch} = useListDocumentsQuery();
  const document = documents?.find(({id}) => id === route.params.documentId);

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
      isSingleColumn
      header={
        <Header
          title={document?.title ?? t('library.title')}
          actions={document && <DocumentActions document={document} color="onBrand" />}
        />
      }>
      {renderContent()}
      <CellularConsentDialog />
    </Screen>
  );
}
