import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Badge} from '../../../components/Badge';
import type {IconName} from '../../../components/Icon';
import {IconBox} from '../../../components/IconBox';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useIsWideLayout} from '../../../hooks/useIsWideLayout';
import type {Tone} from '../../../theme/tokens';

type Props = {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Undefined while it loads. */
  subtitle: string | undefined;
  /** The subtitle's query failed. */
  isError?: boolean;
  badge?: {label: string; tone: Tone};
  onPress: () => void;
};

export function Tile({icon, tone, title, subtitle, isError = false, badge, onPress}: Props) {
  const {t} = useTranslation();
  const isWide = useIsWideLayout();
  const narrowWidthClassName = useIsLargeText() ? 'w-full' : 'w-2/5';
  const caption = isError ? t('home.loadFailed') : subtitle;

  return (
    <Pressable
      role="button"
      className={clsx(
        'grow rounded-card border border-border bg-surface active:bg-surface-raised',
        isWide ? 'w-[30%] p-5' : [narrowWidthClassName, 'p-3.5'],
      )}
      onPress={onPress}>
      <IconBox icon={icon} tone={tone} />
      <Text variant="large" weight="bold" className="mt-2.5">
        {title}
      </Text>
      {caption === undefined ? (
        <Skeleton className="my-[3px] h-3 w-20 rounded-full" />
      ) : (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
      {badge && (
        <View className="absolute left-14 right-2.5 top-3.5 items-end">
          <Badge {...badge} className="max-w-full" />
        </View>
      )}
    </Pressable>
  );
}
