import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from 'contexts';
import {strings} from 'strings';
import {IconButton} from './buttons';
import {TitleText} from './typography';

export function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      testID="back-button"
      icon="arrow-left"
      label={strings.common.back}
      onPress={() => navigation.goBack()}
    />
  );
}

type Props = {
  title: string;
  subtitle?: ReactNode;
  /** Defaults to the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function ScreenHeader({title, subtitle, leading, trailing}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useWindowDimensions().fontScale > 1;
  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left + 4,
          paddingRight: insets.right + 4,
        },
      ]}>
      {leading ?? <BackButton />}
      <View style={styles.titles}>
        <TitleText
          numberOfLines={isLargeText ? 2 : 1}
          maxFontSizeMultiplier={1.5}>
          {title}
        </TitleText>
        {subtitle}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    backgroundColor: colors.card,
  },
  titles: {flex: 1, minHeight: 56, justifyContent: 'center'},
}));
