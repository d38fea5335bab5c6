import {useTranslation} from 'react-i18next';

import {RowGroup} from '../../../components/RowGroup';
import {SectionLabel} from '../../../components/SectionLabel';
import {ReceivedTableRow} from './TableRows';

const DISPLAYED_TABLE_NAMES = [
  'categories',
  'products',
  'skus',
  'promotions',
  'tags',
  'documents',
  'clients',
  'quotations',
  'company',
] as const;

type Props = {
  /** Syncs the records during a download of images, which can take hours. */
  onCheckAgain?: () => void;
};

export function ReceivedSection({onCheckAgain}: Props) {
  const {t} = useTranslation();

  return (
    <>
      <SectionLabel
        title={t('sync.downloads')}
        action={onCheckAgain && {label: t('sync.checkAgain'), onPress: onCheckAgain}}
      />
      <RowGroup>
        {DISPLAYED_TABLE_NAMES.map(tableName => (
          <ReceivedTableRow key={tableName} tableName={tableName} />
        ))}
      </RowGroup>
    </>
  );
}
