import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Tag} from '../../../api/types';
import {HeaderButton} from '../../../components/HeaderButton';
import {IconBox} from '../../../components/IconBox';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import {SwitchRow} from '../../../components/SwitchRow';
import type {CategoryNode} from '../../../domain/categoryTree';
import {joinDetails} from '../../../domain/joinDetails';
import {useAppDispatch, useAppSelector} from '../../../features/hooks';
import {
  selectHidesPrices,
  selectIsPresenting,
  setHidesPrices,
} from '../../../features/presentation/presentationSlice';
import {useStartPresentation} from '../../../features/presentation/useStartPresentation';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

/** The slideshow's scope. */
type Props = {category: CategoryNode | undefined; tags: Tag[]};

/** Offers the slideshow and presentation mode. In presentation mode, it starts the slideshow. */
export function PresentMenu({category, tags}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const startPresentation = useStartPresentation();
  const isPresenting = useAppSelector(selectIsPresenting);
  const hidesPrices = useAppSelector(selectHidesPrices);
  const [isOpen, setIsOpen] = useState(false);
  const scope = joinDetails(
    category?.name ?? t('catalog.categories.all'),
    ...tags.map(tag => tag.name),
  );

  function handleSlideshowPress() {
    setIsOpen(false);
    navigation.navigate('Slideshow', {categoryId: category?.id, tagIds: tags.map(tag => tag.id)});
  }

  function handlePresentationPress() {
    setIsOpen(false);
    startPresentation();
  }

  return (
    <>
      <HeaderButton
        icon="play-circle-outline"
        label={t(isPresenting ? 'catalog.presentation.slideshow' : 'catalog.presentation.title')}
        onPress={isPresenting ? handleSlideshowPress : () => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('catalog.presentation.title')} onClose={() => setIsOpen(false)}>
          <RowGroup>
            <Row
              title={t('catalog.presentation.slideshow')}
              subtitle={t('catalog.presentation.slideshowHint', {scope})}
              leading={<IconBox icon="play-outline" />}
              onPress={handleSlideshowPress}
            />
          </RowGroup>
          <RowGroup>
            <Row
              title={t('catalog.presentation.start')}
              subtitle={t('catalog.presentation.startHint')}
              leading={<IconBox icon="lock-closed-outline" tone="violet" />}
              onPress={handlePresentationPress}
            />
            <SwitchRow
              title={t('catalog.presentation.hidePrices')}
              leading={<IconBox icon="eye-off-outline" tone="gray" />}
              value={hidesPrices}
              onChange={value => dispatch(setHidesPrices(value))}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
