import {readdirSync, readFileSync} from 'node:fs';

import styles from '../../out/jest/styles.json';
import {findClassUsages} from './findClassUsages';

// These compile without a warning, but do nothing or the wrong thing in React Native.
const MISLEADING_CLASS = /(^|:)(space-[xy]-|divide-|ring|bg-gradient-|truncate$|tabular-nums$)/;

function hasNativeEffect(className: string) {
  const rule = styles.rules[className];
  return rule !== undefined && !rule.warnings?.length && !MISLEADING_CLASS.test(className);
}

test('every class in the source has a native style', () => {
  const usages = readdirSync('src', {recursive: true, encoding: 'utf8'})
    .filter(fileName => /(?<!\.test)\.tsx?$/.test(fileName))
    .flatMap(fileName =>
      findClassUsages(`src/${fileName}`, readFileSync(`src/${fileName}`, 'utf8')),
    );

  expect(usages).not.toEqual([]);
  expect(usages.filter(({className}) => !hasNativeEffect(className))).toEqual([]);
});

test.each(['grid', 'fixed', 'space-x-2', 'truncate', 'bg-unknown-color'])(
  'the check rejects %s',
  className => {
    expect(hasNativeEffect(className)).toBe(false);
  },
);

test('the check finds classes in attributes, conditions and lookup tables', () => {
  const sourceText = `
    const sizeClasses: Record<'small', string> = {small: 'h-8 w-8'};
    <View testID="card" className={clsx('grid', mode === 'list' && 'fixed')} />;
  `;

  const usages = findClassUsages('Card.tsx', sourceText);

  expect(usages.map(({className}) => className)).toEqual(['h-8', 'w-8', 'grid', 'fixed']);
});
