import {View} from 'react-native';

type Props = {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
};

export function ProgressBar({progress, label}: Props) {
  const percent = Math.min(100, Math.round(progress * 100));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-surface-raised">
      <View className="h-full rounded-full bg-accent" style={{width: `${percent}%`}} />
    </View>
  );
}
