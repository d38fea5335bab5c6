import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Badge} from '../../../components/Badge';
import type {IconName} from '../../../components/Icon';
import {IconBox} from '../../../components/IconBox';
import {IconButton} from '../../../components/IconButton';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {useIsWideLayout} from '../../../hooks/useIsWideLayout';
import type {Tone} from '../../../theme/tokens';
import {useRefetchHome} from '../useRefetchHome';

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
  const refetchHome = useRefetchHome();
  const caption = isError ? t('home.loadFailed') : subtitle;

  // The buttons are siblings, because a screen reader cannot reach a button inside another.
  return (
    <View className="grow">
      <Pressable
        role="button"
        className={clsx(
          'grow rounded-card border border-border bg-surface active:bg-surface-raised',
          isWide ? 'p-5' : 'p-3.5',
        )}
        onPress={onPress}>
        <IconBox icon={icon} tone={tone} />
        <Text variant="large" weight="bold" className="mt-2.5">
          {title}
        </Text>
        {caption === undefined ? (
          <Skeleton className="my-[3px] h-3 w-20 rounded-full" />
        ) : (
          <Text variant="caption" color={isError ? 'rose' : 'textMuted'}>
            {caption}
          </Text>
        )}
        {badge && !isError && (
          <View className="absolute left-14 right-2.5 top-3.5 items-end">
            <Badge {...badge} className="max-w-full" />
          </View>
        )}
      </Pressable>
      {isError && (
        <IconButton
          icon="refresh"
          color="accent"
          label={t('home.reload', {title})}
          className="absolute right-1.5 top-3"
          onPress={refetchHome}
        />
      )}
    </View>
  );
}
