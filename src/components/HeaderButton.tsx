import {IconButton, type IconButtonProps} from './IconButton';

export function HeaderButton(props: IconButtonProps) {
  return <IconButton color="onBrand" size={24} {...props} />;
}
