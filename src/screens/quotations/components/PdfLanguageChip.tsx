import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../../components/Chip';
import {OptionSheet} from '../../../components/OptionSheet';
import type {LocalQuotation} from '../../../domain/quotation';
import {useEditDraft} from '../../../features/cart/useEditDraft';
import {languageNames} from '../../../i18n/languages';

export const PDF_LANGUAGE_OPTIONS = [
  {value: 'en', label: languageNames.en},
  {value: 'zh', label: languageNames.zh},
] as const;

/** A header control that sets the language of a draft's PDF. */
export function PdfLanguageChip({draft}: {draft: LocalQuotation}) {
  const {t} = useTranslation();
  const editDraft = useEditDraft(draft.id);
  const [isOpen, setIsOpen] = useState(false);
  const languageName = languageNames[draft.pdfLanguage];

  return (
    <>
      <Chip
        variant="header"
        label={languageName}
        aria-label={`${t('quotations.pdfLanguage')}, ${languageName}`}
        icon="document-text-outline"
        className="mr-2.5"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('quotations.pdfLanguage')}
          options={PDF_LANGUAGE_OPTIONS}
          value={draft.pdfLanguage}
          onSelect={pdfLanguage => editDraft({type: 'setDetails', details: {pdfLanguage}})}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
