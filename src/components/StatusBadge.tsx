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

type Props = {
  status: keyof typeof statusTones;
  /** The server refused the submission. */
  isRefused: boolean;
};

export function StatusBadge({status, isRefused}: Props) {
  const {t} = useTranslation();
  return isRefused ? (
    <Badge label={t('quotations.list.refused')} tone="rose" />
  ) : (
    <Badge label={t(`common.status.${status}`)} tone={statusTones[status]} />
  );
}
