import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {Header} from '../../components/Header';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Pane} from '../../components/Pane';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {SessionExpiredBanner} from '../../components/SessionExpiredBanner';
import {getFolderName, ROOT_FOLDER} from '../../domain/libraryListing';
import {useAppDispatch} from '../../features/hooks';
import {requestNotificationPermissionOnce} from '../../features/library/notificationThunks';
import {useIsTabletLayout} from '../../hooks/useIsTabletLayout';
import type {ScreenProps} from '../../navigation/types';
import {CellularConsentDialog} from './components/CellularConsentDialog';
import {DocumentPane} from './components/DocumentPane';
import {FolderBreadcrumb} from './components/FolderBreadcrumb';
import {FolderContents} from './components/FolderContents';

/** A phone pushes a screen for each folder and document. A tablet opens both in place. */
export function LibraryScreen({navigation, route}: ScreenProps<'Library'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isTablet = useIsTabletLayout();
  const [query, setQuery] = useState('');
  const {folder = ROOT_FOLDER, selectedDocumentId} = route.params;
  const isRoot = folder === ROOT_FOLDER;

  useEffect(() => {
    dispatch(requestNotificationPermissionOnce());
  }, [dispatch]);

  function openFolder(path: string) {
    if (isTablet) {
      navigation.setParams({folder: path});
    } else {
      navigation.push('Library', {folder: path});
    }
  }

  function openDocument(documentId: string) {
    Keyboard.dismiss();
    if (isTablet) {
      navigation.setParams({selectedDocumentId: documentId});
    } else {
      navigation.navigate('Document', {documentId});
    }
  }

  return (
    <Screen
      header={
        <Header
          title={isRoot || isTablet ? t('library.title') : getFolderName(folder)}
          search={<SearchField placeholder={t('library.search')} onChangeText={setQuery} />}
        />
      }>
      <OfflineBanner message={t('library.offline')} />
      <SessionExpiredBanner />
      <View className="flex-1 flex-row">
        <View
          className={isTablet ? 'w-2/5 min-w-[360px] max-w-md border-r border-border' : 'flex-1'}>
          {isTablet && !isRoot && query === '' && (
            <FolderBreadcrumb folder={folder} onOpenFolder={openFolder} />
          )}
          <FolderContents
            key={folder}
            folder={folder}
            query={query}
            selectedDocumentId={isTablet ? selectedDocumentId : undefined}
            onOpenFolder={openFolder}
            onOpenDocument={openDocument}
          />
        </View>
        {isTablet && (
          <Pane side="right" className="flex-1">
            <DocumentPane documentId={selectedDocumentId} />
          </Pane>
        )}
      </View>
      <CellularConsentDialog />
    </Screen>
  );
}
