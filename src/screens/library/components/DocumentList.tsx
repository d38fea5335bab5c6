import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '../../../components/Button';
import {RowGroupItem} from '../../../components/RowGroup';
import {SectionLabel} from '../../../components/SectionLabel';
import {hasOutdatedCopy, isUnseen} from '../../../domain/document';
import type {DocumentSection, LibraryListing} from '../../../domain/libraryListing';
import {libraryApi} from '../../../features/library/libraryApi';
import {useRunMutation} from '../../../features/useRunMutation';
import {DocumentRow} from './DocumentRow';
import {DocumentSheet} from './DocumentSheet';
import {FolderGrid} from './FolderGrid';
import {ListingLabel} from './ListingLabel';

export type DocumentListProps = {
  listing: LibraryListing;
  selectedDocumentId: string | undefined;
  onOpenFolder: (path: string) => void;
  onOpenDocument: (documentId: string) => void;
};

export function DocumentList({
  listing: {folders, sections, documents},
  selectedDocumentId,
  onOpenFolder,
  onOpenDocument,
}: DocumentListProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const runMutation = useRunMutation();
  const [sheetDocumentId, setSheetDocumentId] = useState<string | null>(null);
  const sheetDocument = documents.find(document => document.id === sheetDocumentId);
  const unseenDocuments = documents.filter(
    document => isUnseen(document) && !hasOutdatedCopy(document),
  );
  const hasFolders = folders.length > 0;
  const rows = sections.flatMap(section =>
    section.documents.map((document, index) => ({section, document, index})),
  );

  function getSectionTitle(section: DocumentSection) {
    return section.name === 'results'
      ? t('library.documentCount', {count: section.documents.length})
      : t(`library.sections.${section.name}`);
  }

  // A listing without folders has one section, whose title is then the first label.
  const header = (
    <>
      <ListingLabel
        title={hasFolders ? t('library.sections.folders') : getSectionTitle(sections[0])}
        documents={documents}
      />
      {hasFolders && <FolderGrid folders={folders} onOpenFolder={onOpenFolder} />}
    </>
  );
  const footer = (
    <View className="pt-2" style={{paddingBottom: insets.bottom}}>
      {unseenDocuments.length > 0 && (
        <Button
          variant="text"
          size="small"
          label={t('library.markAllSeen')}
          onPress={() => runMutation(libraryApi.endpoints.markDocumentsSeen, unseenDocuments)}
        />
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={row => row.document.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({item: {section, document, index}}) => (
          <>
            {hasFolders && index === 0 && (
              <SectionLabel title={getSectionTitle(section)} className="mb-3 mt-4" />
            )}
            <RowGroupItem isFirst={index === 0} isLast={index === section.documents.length - 1}>
              <DocumentRow
                document={document}
                selected={document.id === selectedDocumentId}
                showsFolder={section.name === 'results'}
                onOpen={() => onOpenDocument(document.id)}
                onShowDetails={() => setSheetDocumentId(document.id)}
              />
            </RowGroupItem>
          </>
        )}
      />
      {sheetDocument && (
        <DocumentSheet document={sheetDocument} onClose={() => setSheetDocumentId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({list: {paddingHorizontal: 16, paddingBottom: 8}});
