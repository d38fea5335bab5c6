import {useTranslation} from 'react-i18next';

import type {LocalCopy} from '../../domain/document';
import {useServices} from '../../services/ServicesContext';
import {useToast} from '../toast/useToast';

export function useShareDocument(): (title: string, copy: LocalCopy) => void {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {share} = useServices();

  return (title, {path, fileType, contentType}) => {
    share
      .shareFile({path, fileName: `${title}.${fileType}`, contentType})
      .catch(() => showToast({type: 'error', title: t('common.shareFailed')}));
  };
}
