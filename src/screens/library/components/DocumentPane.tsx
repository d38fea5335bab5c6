import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {useEdgeToEdgeStyle} from '../../../components/SideInsetsContext';
import {Text} from '../../../components/Text';
import {useListDocumentsQuery} from '../../../features/library/libraryApi';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {DocumentViewer} from '../viewers/DocumentViewer';
import {DocumentActions} from './DocumentActions';

/** The second pane on a tablet. */
export function DocumentPane({documentId}: {documentId: string | undefined}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  const {data: documents} = useListDocumentsQuery();
  const document = documents?.find(({id}) => id === documentId);

  if (document === undefined) {
    return (
      <View className="flex-1">
        {documents?.length !== 0 && (
          <EmptyState
            icon="reader-outline"
            title={t('library.empty.selection.title')}
            message={t('library.empty.selection.message')}
          />
        )}
      </View>
    );
  }
  return (
    <View key={document.id} className="flex-1">
      <View
        className="min-h-14 justify-center border-b border-border bg-surface"
        style={edgeToEdgeStyle}>
        <View className="flex-row items-center pl-4 pr-1.5">
          <Text role="heading" variant="large" weight="bold" numberOfLines={1} className="flex-1">
            {document.title}
          </Text>
          <DocumentActions document={document} color="accent" />
          <IconButton
            icon="expand-outline"
            color="accent"
            label={t('library.viewer.fullScreen')}
            onPress={() => navigation.navigate('Document', {documentId: document.id})}
          />
        </View>
      </View>
      <DocumentViewer document={document} />
    </View>
  );
}
