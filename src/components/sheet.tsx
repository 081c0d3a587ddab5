import {BottomSheet} from '@rneui/themed';
import {useEffect, type ReactNode} from 'react';
import {Easing, Keyboard, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, useTransitionDuration} from 'contexts';
import {strings} from 'strings';
import {layout} from 'theme';
import {IconButton} from './buttons';
import {MODAL_PROPS} from './modalProps';
import {TitleText} from './typography';

type Props = {
  title: string;
  children: ReactNode;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose(): void;
};

/** A bottom sheet, open while mounted. It does not avoid the keyboard, so it holds no text field. */
export function Sheet({title, children, onClose}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const durationMs = useTransitionDuration();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <BottomSheet
      isVisible
      edges={['left', 'right']}
      animationDuration={durationMs}
      easing={Easing.out(Easing.cubic)}
      onBackdropPress={onClose}
      modalProps={{...MODAL_PROPS, 'aria-label': title}}
      scrollViewProps={{
        bounces: false,
        style: [styles.sheet, {maxHeight: height - insets.top - 40}],
        contentContainerStyle: {paddingBottom: insets.bottom + layout.gap},
      }}>
      <View style={styles.header}>
        <TitleText style={styles.title}>{title}</TitleText>
        <IconButton
          testID="sheet-close-button"
          icon="close"
          label={strings.common.close}
          onPress={onClose}
        />
      </View>
      {children}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  sheet: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: layout.cardRadius,
    borderTopRightRadius: layout.cardRadius,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 8,
    paddingLeft: 16,
    paddingRight: 6,
  },
  title: {flex: 1},
}));
