import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, CardTitle} from 'components';
import {layout} from 'theme';

type Props = {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
  testID?: string;
};

/** A titled part of a guide. */
export function SectionCard({title, trailing, children, testID}: Props) {
  return (
    <Card testID={testID}>
      <View style={styles.titleRow}>
        <CardTitle role="heading" style={styles.title}>
          {title}
        </CardTitle>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Tall enough for a trailing button, which overlaps the card's padding.
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: layout.minTouchSize,
    marginVertical: -10,
  },
  title: {flex: 1},
});
