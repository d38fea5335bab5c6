import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Button} from './Button';
import {Overlay} from './Overlay';
import {Text} from './Text';

const MAX_WIDTH = 380;

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading,
  onConfirm,
  onCancel,
}: Props) {
  const {t} = useTranslation();

  return (
    <Overlay position="center" maxWidth={MAX_WIDTH} onClose={onCancel}>
      <ScrollView className="grow-0 rounded-3xl bg-surface" keyboardShouldPersistTaps="handled">
        <View className="gap-2 px-5 pb-3 pt-6">
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
          <Text color="textMuted" className="mb-3 text-center">
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={onCancel} />
        </View>
      </ScrollView>
    </Overlay>
  );
}
