import {useTranslation} from 'react-i18next';

import {Badge} from './Badge';

export const statusTones = {
  draft: 'gray',
  signed: 'violet',
  queued: 'amber',
  submitted: 'blue',
  accepted: 'green',
  shipped: 'cyan',
  rejected: 'rose',
} as const;

export function StatusBadge({status}: {status: keyof typeof statusTones}) {
  const {t} = useTranslation();
  return <Badge label={t(`common.status.${status}`)} tone={statusTones[status]} />;
}
