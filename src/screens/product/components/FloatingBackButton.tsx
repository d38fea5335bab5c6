import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../components/IconButton';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

export function FloatingBackButton() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <IconButton
      variant="floating"
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
