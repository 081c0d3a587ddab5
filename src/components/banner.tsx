import type {ReactNode} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useAppTheme} from 'contexts';
import type {IconName} from 'domain/cards';
import {layout} from 'theme';
import {Icon} from './icon';
import {BodyText} from './typography';

const TONE_COLORS = {
  info: {background: 'tint', text: 'onTint'},
  success: {background: 'successTint', text: 'success'},
  warning: {background: 'warningTint', text: 'warning'},
  danger: {background: 'dangerTint', text: 'danger'},
} as const;

type Props = {
  tone: keyof typeof TONE_COLORS;
  icon: IconName;
  children: ReactNode;
  action?: {title: string; onPress(): void; testID?: string};
  testID?: string;
};

export function Banner({tone, icon, children, action, testID}: Props) {
  const {colors} = useAppTheme();
  const {background, text} = TONE_COLORS[tone];
  return (
    <View
      testID={testID}
      style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={20} color={colors[text]} />
      <BodyText tone={text} style={styles.message}>
        {children}
      </BodyText>
      {action && (
        <Pressable
          testID={action.testID}
          role="button"
          onPress={() => action.onPress()}
          style={({pressed}) => [styles.action, pressed && styles.pressed]}>
          <BodyText tone={text} style={styles.actionTitle}>
            {action.title}
          </BodyText>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: layout.cardPadding,
    borderRadius: 14,
  },
  message: {flex: 1, paddingVertical: 12, fontSize: 14, lineHeight: 20},
  action: {
    minWidth: layout.minTouchSize,
    minHeight: layout.minTouchSize,
    maxWidth: '40%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionTitle: {fontSize: 14, fontWeight: '700'},
  pressed: {opacity: 0.5},
});
