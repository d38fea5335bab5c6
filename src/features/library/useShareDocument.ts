import {useTranslation} from 'react-i18next';

import type {LocalCopy} from '../../domain/document';
import {useServices} from '../../services/ServicesContext';
import {useToast} from '../toast/useToast';

export function useShareDocument(): (copy: LocalCopy) => void {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {share} = useServices();

  return copy => {
    share.shareFile(copy).catch(() => showToast({type: 'error', title: t('common.shareFailed')}));
  };
}
