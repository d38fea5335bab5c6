import {LoadErrorBanner} from '../../../components/LoadErrorBanner';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {useListDocumentsQuery} from '../../../features/library/libraryApi';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useDescribeFile} from '../useDescribeFile';
import {DocumentIcon} from './DocumentIcon';

export function ProductAttachments({attachmentIds}: {attachmentIds: string[]}) {
  const navigation = useAppNavigation();
  const describeFile = useDescribeFile();
  const {data: documents = [], isError, refetch} = useListDocumentsQuery();
  const attachments = attachmentIds.flatMap(id => documents.filter(document => document.id === id));

  if (isError && attachmentIds.length > 0) {
    return <LoadErrorBanner onRetry={refetch} />;
  }
  if (attachments.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {attachments.map(document => (
        <Row
          key={document.id}
          title={document.title}
          subtitle={describeFile(document)}
          leading={<DocumentIcon fileType={document.fileType} />}
          onPress={() => navigation.navigate('Document', {documentId: document.id})}
        />
      ))}
    </RowGroup>
  );
}
