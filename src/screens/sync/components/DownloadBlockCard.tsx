import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconBox} from '../../../components/IconBox';
import {Row} from '../../../components/Row';
import {useAppDispatch} from '../../../features/hooks';
import {allowCellularDownloads} from '../../../features/sync/syncThunks';
import {useFormatters} from '../../../hooks/useFormatters';
import type {DownloadBlock} from '../../../sync/status';

const appearances = {
  cellular: {icon: 'wifi-outline', tone: 'blue'},
  lowStorage: {icon: 'server-outline', tone: 'rose'},
} as const;

export function DownloadBlockCard({block: {reason, byteCount}}: {block: DownloadBlock}) {
  const {t} = useTranslation();
  const {formatFileSize} = useFormatters();
  const dispatch = useAppDispatch();

  return (
    <Card>
      <Row
        title={t(`sync.${reason}.title`)}
        subtitle={t(`sync.${reason}.message`, {size: formatFileSize(byteCount)})}
        leading={<IconBox {...appearances[reason]} />}
      />
      {reason === 'cellular' && (
        <Button
          label={t('sync.cellular.allow')}
          variant="secondary"
          size="small"
          className="mx-3.5 mb-3.5"
          onPress={() => dispatch(allowCellularDownloads())}
        />
      )}
    </Card>
  );
}
