import type {ComponentProps, ReactNode} from 'react';
import {View} from 'react-native';
import {BodyText, CaptionText} from 'components';
import {createThemedStyles} from 'contexts';

/** The running text of a guide. */
export function ProseText({style, ...props}: ComponentProps<typeof BodyText>) {
  const styles = useStyles();
  return <BodyText {...props} style={[styles.prose, style]} />;
}

export function NumberedItem({
  number,
  children,
}: {
  number: number;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View accessible style={styles.item}>
      <View style={styles.badge}>
        <CaptionText tone="onTint" style={styles.number}>
          {number}
        </CaptionText>
      </View>
      <View style={styles.itemTexts}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  prose: {fontSize: 15, lineHeight: 21},
  item: {flexDirection: 'row', alignItems: 'flex-start', gap: 10},
  badge: {
    minWidth: 24,
    minHeight: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  number: {fontWeight: '700'},
  itemTexts: {flex: 1, gap: 2, paddingTop: 1},
}));
