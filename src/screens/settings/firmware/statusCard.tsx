import {useEffect, type ReactNode} from 'react';
import {
  AccessibilityInfo,
  ActivityIndicator,
  StyleSheet,
  View,
} from 'react-native';
import {BodyText, Card, Icon, TitleText} from 'components';
import {useAppTheme} from 'contexts';
import type {IconName} from 'domain/cards';
import {strings} from 'strings';
import type {ThemeColors} from 'theme';

export type FirmwareStatus = keyof typeof strings.firmware.statuses;

type Badge = {
  /** Null shows a spinner. */
  icon: IconName | null;
  color: keyof ThemeColors;
  background: keyof ThemeColors;
};

const INFO = {color: 'primary', background: 'tint'} as const;
const SUCCESS = {color: 'success', background: 'successTint'} as const;
const WARNING = {color: 'warning', background: 'warningTint'} as const;
const NEUTRAL = {color: 'mutedText', background: 'fill'} as const;

const BADGES: Record<FirmwareStatus, Badge> = {
  checking: {...INFO, icon: null},
  updateAvailable: {...INFO, icon: 'tray-arrow-down'},
  upToDate: {...SUCCESS, icon: 'check-bold'},
  ahead: {...SUCCESS, icon: 'check-bold'},
  unreadable: {...WARNING, icon: 'help'},
  offline: {...WARNING, icon: 'cloud-off-outline'},
  unusable: {...WARNING, icon: 'cloud-alert-outline'},
  noKit: {...NEUTRAL, icon: 'chip'},
  noFeed: {...NEUTRAL, icon: 'rss-off'},
};

type Props = {
  status: FirmwareStatus;
  /** The buttons for the next step. */
  children: ReactNode;
};

export function StatusCard({status, children}: Props) {
  const {colors} = useAppTheme();
  const {title, message} = strings.firmware.statuses[status];
  const {icon, color, background} = BADGES[status];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Card style={styles.card}>
      <View style={[styles.badge, {backgroundColor: colors[background]}]}>
        {icon ? (
          <Icon name={icon} size={32} color={colors[color]} />
        ) : (
          <ActivityIndicator aria-hidden color={colors[color]} />
        )}
      </View>
      <TitleText testID="firmware-status" style={styles.text}>
        {title}
      </TitleText>
      <BodyText tone="mutedText" style={styles.text}>
        {message}
      </BodyText>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: 6, paddingTop: 24},
  badge: {
    width: 64,
    height: 64,
    marginBottom: 6,
    borderRadius: 32,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: {maxWidth: 420, textAlign: 'center'},
  actions: {width: '100%', maxWidth: 420, gap: 8, marginTop: 10},
});
