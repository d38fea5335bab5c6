import {clsx} from 'clsx';
import {Pressable, View} from 'react-native';

import type {Tone} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {useContentWidthStyle} from './ColumnCountContext';
import {Icon, type IconName} from './Icon';
import {useEdgeToEdgeStyle} from './SideInsetsContext';
import {Text} from './Text';

type Props = {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: {label: string; onPress: () => void};
  /** For a banner inside padded content. By default it spans the screen. */
  rounded?: boolean;
};

export function Banner({
  message,
  tone = 'amber',
  icon = tone === 'rose' ? 'alert-circle-outline' : 'information-circle-outline',
  action,
  rounded = false,
}: Props) {
  const {colors} = useTheme();
  const edgeToEdgeStyle = useEdgeToEdgeStyle();
  const contentWidthStyle = useContentWidthStyle();

  return (
    <View
      className={clsx(rounded && 'rounded-input')}
      style={[!rounded && edgeToEdgeStyle, {backgroundColor: colors[`${tone}Soft`]}]}>
      <View
        className={clsx(
          'w-full flex-row items-center gap-2 self-center',
          rounded ? 'px-3' : 'px-4',
        )}
        style={!rounded && contentWidthStyle}>
        <Icon name={icon} size={18} color={tone} />
        <Text
          role="alert"
          aria-live="polite"
          variant="caption"
          weight="semibold"
          color={tone}
          className="flex-1 py-2.5">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
            onPress={action.onPress}>
            <Text variant="caption" weight="bold" color={tone} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
