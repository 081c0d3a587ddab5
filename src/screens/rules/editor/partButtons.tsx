import {Pressable} from 'react-native';
import {BodyText, Icon, IconButton, PartIcon} from 'components';
import {createThemedStyles, useAppTheme} from 'contexts';
import type {CardId} from 'domain/cardPrefs';
import {strings} from 'strings';
import {layout} from 'theme';

type ButtonProps = {onPress(): void; testID: string};

/** Shows the chosen sensor or output, and opens the sheet that changes it. */
export function PartButton({id, onPress, testID}: ButtonProps & {id: CardId}) {
  const styles = useStyles();
  const name = strings.cardNames[id];
  return (
    <Pressable
      testID={testID}
      role="button"
      aria-label={strings.ruleEditor.formatChangeLabel(name)}
      onPress={() => onPress()}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}>
      <PartIcon id={id} />
      <BodyText style={styles.title}>{name}</BodyText>
      <Icon name="chevron-down" size={20} />
    </Pressable>
  );
}

export function RemoveButton(props: ButtonProps & {label: string}) {
  const {colors} = useAppTheme();
  return <IconButton {...props} icon="close" color={colors.mutedText} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: layout.minTouchSize,
    paddingHorizontal: 10,
    borderRadius: layout.controlRadius,
    backgroundColor: colors.fill,
  },
  pressed: {opacity: 0.6},
  title: {flex: 1, fontWeight: '600'},
}));
