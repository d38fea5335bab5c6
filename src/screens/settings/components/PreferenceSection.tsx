import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconBox} from '../../../components/IconBox';
import {type Option, OptionSheet} from '../../../components/OptionSheet';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {SectionLabel} from '../../../components/SectionLabel';
import {useAppDispatch, useAppSelector} from '../../../features/hooks';
import {REGIONS} from '../../../features/session/regions';
import {selectRegion} from '../../../features/session/sessionSlice';
import {changeRegion} from '../../../features/session/sessionThunks';
import {selectSettings, setAppearance, setLanguage} from '../../../features/settings/settingsSlice';
import {languageNames} from '../../../i18n/languages';

type PreferenceRowProps<Value> = {
  title: string;
  leading: ReactNode;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
};

function PreferenceRow<Value extends string>({leading, ...sheetProps}: PreferenceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const {title, options, value} = sheetProps;

  return (
    <>
      <Row
        title={title}
        value={options.find(option => option.value === value)?.label}
        leading={leading}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet onClose={() => setIsOpen(false)} {...sheetProps} />}
    </>
  );
}

export function PreferenceSection() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const region = useAppSelector(selectRegion);
  const {language, appearance} = useAppSelector(selectSettings);

  return (
    <>
      <SectionLabel title={t('settings.preferences')} />
      <RowGroup>
        <PreferenceRow
          title={t('settings.language')}
          leading={<IconBox icon="language-outline" tone="blue" />}
          options={[
            {value: 'system', label: t('settings.system')},
            {value: 'en', label: languageNames.en},
            {value: 'zh', label: languageNames.zh},
          ]}
          value={language}
          onSelect={value => dispatch(setLanguage(value))}
        />
        <PreferenceRow
          title={t('settings.appearance')}
          leading={<IconBox icon="contrast-outline" tone="violet" />}
          options={[
            {value: 'system', label: t('settings.system')},
            {value: 'light', label: t('settings.light')},
            {value: 'dark', label: t('settings.dark')},
          ]}
          value={appearance}
          onSelect={value => dispatch(setAppearance(value))}
        />
        <PreferenceRow
          title={t('account.region')}
          leading={<IconBox icon="globe-outline" tone="cyan" />}
          options={REGIONS.map(value => ({
            value,
            label: t(`account.regions.${value}`),
            description: t(`settings.regionHints.${value}`),
          }))}
          value={region}
          onSelect={value => dispatch(changeRegion(value))}
        />
      </RowGroup>
    </>
  );
}
