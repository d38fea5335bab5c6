import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {useFormatters} from '../../../hooks/useFormatters';

type Props = {validUntil: string; onPress: () => void};

export const DetailsCard = memo(function DetailsCardView({validUntil, onPress}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();

  return (
    <Card>
      <Row
        title={t('quotations.details.title')}
        subtitle={t('quotations.details.validUntilSummary', {date: formatDate(validUntil)})}
        leading={<Icon name="create-outline" color="textMuted" />}
        onPress={onPress}
      />
    </Card>
  );
});
