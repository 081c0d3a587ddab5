import {ListItem} from '@rneui/themed';
import {Children, Fragment, type ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import {createThemedStyles, useAppTheme} from 'contexts';
import type {IconName} from 'domain/cards';
import {layout} from 'theme';
import {Card} from './card';
import {Icon} from './icon';
import {BodyText, CaptionText} from './typography';

type ListRowProps = Pick<PressableProps, 'role' | 'aria-checked' | 'testID'> & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: string;
  /** Takes the position of the icon. */
  leading?: ReactNode;
  /** Takes the position of the chevron that a row with `onPress` has. Null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?(): void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  trailing,
  isDestructive = false,
  disabled = false,
  onPress,
  role = 'button',
  ...pressableProps
}: ListRowProps) {
  const styles = useStyles();
  const {colors} = useAppTheme();
  const enabledTone = isDestructive ? 'danger' : 'text';
  const tone = disabled ? 'mutedText' : enabledTone;
  const chevron = onPress && <Icon name="chevron-right" />;
  const content = (
    <ListItem>
      {icon ? (
        <Icon name={icon} size={24} color={iconColor ?? colors[tone]} />
      ) : (
        leading
      )}
      <ListItem.Content>
        <BodyText tone={tone}>{title}</BodyText>
        {subtitle ? <CaptionText>{subtitle}</CaptionText> : null}
      </ListItem.Content>
      {trailing === undefined ? chevron : trailing}
    </ListItem>
  );
  if (!onPress) {
    return <View testID={pressableProps.testID}>{content}</View>;
  }
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({pressed}) => pressed && styles.pressed}>
      {content}
    </Pressable>
  );
}

type RadioRowProps = ListRowProps & {isSelected: boolean; onPress(): void};

export function RadioRow({isSelected, ...props}: RadioRowProps) {
  const {colors} = useAppTheme();
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          color={
            isSelected && !props.disabled ? colors.primary : colors.outline
          }
        />
      }
    />
  );
}

/** A card of rows with a divider between each two. */
export function ListGroup({children, ...props}: ViewProps) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      <View {...props} style={styles.clip}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  pressed: {backgroundColor: colors.fill},
  group: {padding: 0},
  clip: {borderRadius: layout.cardRadius, overflow: 'hidden'},
  divider: {
    height: StyleSheet.hairlineWidth,
    marginLeft: 16,
    backgroundColor: colors.border,
  },
}));
