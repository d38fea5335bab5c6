import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';

import {Chip} from '../../../components/Chip';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {isCalendarDate} from '../../../domain/calendarDate';
import {getContactLink, type ClientField} from '../../../domain/clientFields';
import {useFieldMask} from '../../../features/clients/useFieldMask';
import {useToast} from '../../../features/toast/useToast';
import {useFormatters} from '../../../hooks/useFormatters';

export const MASK = '••••••';

export type DisplayedField = Pick<ClientField, 'key' | 'label' | 'type' | 'value' | 'isHidden'>;

function ContactButton({field}: {field: DisplayedField}) {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const link = getContactLink(field);

  if (link === null) {
    return null;
  }
  return (
    <IconButton
      variant="tinted"
      icon={link.type === 'phone' ? 'call-outline' : 'mail-outline'}
      label={t(`clients.detail.${link.type}`, {value: field.value})}
      size={20}
      onPress={() =>
        Linking.openURL(link.url).catch(() =>
          showToast({type: 'warning', title: t('clients.detail.noApp')}),
        )
      }
    />
  );
}

export function FieldRow({clientId, field}: {clientId: string; field: DisplayedField}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {isMasked, toggleMask} = useFieldMask(clientId, field);
  const {label, type, value} = field;
  const toggleName = isMasked ? 'show' : 'hide';
  const text = type === 'date' && isCalendarDate(value) ? formatDate(value) : value;

  return (
    <View className="min-h-16 flex-row items-center gap-2 px-3.5 py-2.5">
      <View className="flex-1">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        {isMasked ? (
          <Text weight="medium" aria-label={t('clients.detail.hiddenValue')}>
            {MASK}
          </Text>
        ) : (
          <Text weight="medium" selectable>
            {text || t('clients.notes.emptyValue')}
          </Text>
        )}
      </View>
      {!isMasked && <ContactButton field={field} />}
      {field.isHidden && (
        <Chip
          variant="action"
          icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
          label={t(`clients.detail.${toggleName}`)}
          aria-label={t(`clients.detail.${toggleName}Field`, {label})}
          onPress={toggleMask}
        />
      )}
    </View>
  );
}
