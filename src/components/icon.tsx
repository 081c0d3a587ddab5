import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useAppTheme} from 'contexts';
import type {IconName} from 'domain/cards';

type Props = {name: IconName; size?: number; color?: string};

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({name, size = 22, color}: Props) {
  const {colors} = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.mutedText}
    />
  );
}
