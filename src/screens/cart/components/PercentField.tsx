import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '../../../components/Chip';
import {TextField} from '../../../components/TextField';
import {parseDiscountPct} from '../../../domain/discounts';

const PRESET_PERCENTAGES = ['0', '5', '10', '15'];

type Props = {value: string; onChangeText: (text: string) => void; onSubmitEditing: () => void};

/** A discount percentage that is typed or chosen from the usual values. */
export function PercentField({value, onChangeText, onSubmitEditing}: Props) {
  const {t} = useTranslation();
  const discountPct = parseDiscountPct(value);

  return (
    <View className="gap-1.5">
      <TextField
        label={t('quotations.discount.percentLabel')}
        value={value}
        placeholder="0"
        inputMode="decimal"
        selectTextOnFocus
        error={discountPct === null ? t('quotations.discount.percentInvalid') : undefined}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmitEditing}
      />
      <View className="flex-row flex-wrap gap-x-1.5">
        {PRESET_PERCENTAGES.map(preset => (
          <Chip
            key={preset}
            label={preset === '0' ? t('quotations.discount.none') : `${preset}%`}
            selected={preset === discountPct}
            className="grow"
            onPress={() => onChangeText(preset === '0' ? '' : preset)}
          />
        ))}
      </View>
    </View>
  );
}
