import {useTranslation} from 'react-i18next';

import type {ClientSnapshot} from '../../../api/types';
import {Card} from '../../../components/Card';
import {useFormatters} from '../../../hooks/useFormatters';
import {LabeledValue} from '../../quotations/components/LabeledValue';

/** The client's details that the quotation prints. Renders nothing when there are none. */
export function ClientDetails({client: {contact, fields}}: {client: ClientSnapshot}) {
  const {t} = useTranslation();
  const {formatFieldValue} = useFormatters();

  return contact === '' && fields.length === 0 ? null : (
    <Card className="gap-1.5 px-3.5 py-3">
      {contact !== '' && <LabeledValue label={t('clients.form.contact')} value={contact} />}
      {fields.map(({key, label, value}) => (
        <LabeledValue key={key} label={label} value={formatFieldValue(value)} />
      ))}
    </Card>
  );
}
