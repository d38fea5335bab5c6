import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Header} from '../../../components/Header';
import {HeaderButton} from '../../../components/HeaderButton';
import {PresentationLock} from '../../../components/PresentationLock';
import {SearchField} from '../../../components/SearchField';
import {useCompany} from '../../../features/company/useCompany';
import {useAppSelector} from '../../../features/hooks';
import {selectIsPresenting} from '../../../features/presentation/presentationSlice';
import {useIsWideLayout} from '../../../hooks/useIsWideLayout';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {SearchFieldProps} from '../useSearchField';
import {DisplayModeMenu, SortMenu} from './ViewMenus';

type Props = {searchFieldProps: SearchFieldProps; presentMenu: ReactNode};

export function CatalogHeader({searchFieldProps, presentMenu}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const company = useCompany();
  const isWide = useIsWideLayout();
  const isPresenting = useAppSelector(selectIsPresenting);

  return (
    <Header
      title={isPresenting ? company.name : t('catalog.title')}
      hasBackButton={!isPresenting}
      search={
        <>
          <SearchField placeholder={t('catalog.searchPlaceholder')} {...searchFieldProps} />
          {!isPresenting && (
            <HeaderButton
              variant="field"
              icon="barcode-outline"
              label={t('catalog.camera.title')}
              onPress={() => navigation.navigate('CameraScanner')}
            />
          )}
        </>
      }
      actions={
        <>
          {presentMenu}
          {!isWide && <SortMenu variant="header" />}
          <DisplayModeMenu />
          {isPresenting && <PresentationLock color="onBrand" />}
        </>
      }
    />
  );
}
