import type {ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {createThemedStyles, useAppTheme} from 'contexts';
import type {IconName} from 'domain/cards';
import {Icon} from './icon';
import {BodyText, TitleText} from './typography';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
  testID?: string;
};

export function EmptyState({icon, title, message, children, testID}: Props) {
  const styles = useStyles();
  const {colors} = useAppTheme();
  return (
    <View testID={testID} style={styles.container}>
      <View style={styles.badge}>
        <Icon name={icon} size={36} color={colors.primary} />
      </View>
      <TitleText style={styles.text}>{title}</TitleText>
      <BodyText tone="mutedText" style={styles.text}>
        {message}
      </BodyText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function LoadingState({message}: {message: string}) {
  const styles = useStyles();
  const {colors} = useAppTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <BodyText tone="mutedText" style={styles.text}>
        {message}
      </BodyText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 24,
  },
  badge: {
    width: 76,
    height: 76,
    marginBottom: 8,
    borderRadius: 38,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  text: {maxWidth: 340, textAlign: 'center'},
  actions: {minWidth: 200, gap: 4, marginTop: 12},
}));
