import {useTranslation} from 'react-i18next';

import {useAppDispatch} from '../hooks';
import {useToast} from '../toast/useToast';
import {startPresentation} from './presentationSlice';

export function useStartPresentation(): () => void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showToast} = useToast();

  return () => {
    dispatch(startPresentation());
    // This also replaces an earlier toast, which may name a client.
    showToast({
      type: 'info',
      title: t('catalog.presentation.started'),
      message: t('catalog.presentation.leaveHint'),
    });
  };
}
