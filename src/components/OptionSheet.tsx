import {Icon, type IconName} from './Icon';
import {IconBox} from './IconBox';
import {Row} from './Row';
import {RowGroup} from './RowGroup';
import {Sheet} from './Sheet';

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
};

type Props<Value> = {
  title: string;
  options: readonly Option<Value>[];
  /** The checked option. Without it, the sheet is a menu of actions. */
  value?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
};

export function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  ...sheetProps
}: Props<Value>) {
  const isMenu = value === undefined;

  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {options.map(option => (
          <Row
            key={option.value}
            role={isMenu ? 'button' : 'radio'}
            aria-checked={isMenu ? undefined : option.value === value}
            title={option.label}
            titleColor={option.destructive ? 'rose' : 'text'}
            subtitle={option.description}
            leading={
              option.icon && (
                <IconBox icon={option.icon} tone={option.destructive ? 'rose' : 'accent'} />
              )
            }
            trailing={
              option.value === value && <Icon name="checkmark-circle" size={22} color="accent" />
            }
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
