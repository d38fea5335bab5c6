import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';

import type {Tone} from '../theme/tokens';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconBox} from './IconBox';
import {Text} from './Text';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: {label: string; icon?: IconName; onPress: () => void};
};

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: PropsWithChildren<Props>) {
  return (
    <ScrollView
      contentContainerClassName="grow items-center justify-center p-8"
      keyboardShouldPersistTaps="handled">
      <View className="w-full max-w-xs items-center gap-2">
        <IconBox icon={icon} tone={tone} size="large" />
        <Text role="heading" variant="heading" className="mt-3 text-center">
          {title}
        </Text>
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
        {children}
        {action && <Button variant="secondary" className="mt-4" {...action} />}
      </View>
    </ScrollView>
  );
}
