import {clsx} from 'clsx';
import {View} from 'react-native';

import {Text} from './Text';

const sizes = {
  regular: {className: 'h-10 w-10 rounded-input', textVariant: 'body'},
  large: {className: 'h-[60px] w-[60px] rounded-card', textVariant: 'title'},
} as const;

// A digit, or a Latin, Greek, Cyrillic, Arabic, kana, Han or Hangul character.
const INITIAL_PATTERN = /[0-9A-Za-z\u00C0-\u02AF\u0386-\u047F\u0620-\u064A\u3041-\uD7A3]/;

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap(word => word.match(INITIAL_PATTERN) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

export function Avatar({name, size = 'regular'}: {name: string; size?: keyof typeof sizes}) {
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center bg-accent-soft', sizes[size].className)}>
      <Text variant={sizes[size].textVariant} weight="bold" color="accent" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
