import {useState} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import {
  AppButton,
  CaptionText,
  ConfirmDialog,
  ScreenFrame,
  ScreenHeader,
  useColumnStyle,
} from 'components';
import {isDefaultLayout} from 'domain/cardLayout';
import {DEFAULT_CARD_PREFS, type CardPref} from 'domain/cardPrefs';
import {useAppDispatch, useAppSelector} from 'hooks';
import {cardPrefsChanged, selectCardPrefs} from 'store/preferencesSlice';
import {strings} from 'strings';
import {layout} from 'theme';
import {HANDLE_WIDTH, LayoutRow} from './layoutRow';

const text = strings.cardLayout;

/** Less than a scroll view's own slop, so that a drag on a handle wins over scrolling. */
const DRAG_ACTIVATION_DISTANCE = 4;

function renderRow({item, isActive, drag}: RenderItemParams<CardPref>) {
  return <LayoutRow pref={item} isDragged={isActive} onDragStart={drag} />;
}

function ResetButton({disabled}: {disabled: boolean}) {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <AppButton
        testID="layout-reset-button"
        variant="plain"
        title={text.reset}
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={text.resetTitle}
          message={text.resetMessage}
          confirmTitle={text.reset}
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            dispatch(cardPrefsChanged(DEFAULT_CARD_PREFS));
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function DashboardLayoutScreen() {
  const dispatch = useAppDispatch();
  const prefs = useAppSelector(selectCardPrefs);
  const columnStyle = useColumnStyle();
  const visibleCount = prefs.filter(({visible}) => visible).length;
  // The list's pan gesture would otherwise take every touch, and the list could not scroll.
  const handleColumn = {
    right: 0,
    width: columnStyle.paddingHorizontal + HANDLE_WIDTH,
  };

  return (
    <ScreenFrame>
      <ScreenHeader
        title={strings.dashboard.editLayout}
        subtitle={
          <CaptionText>
            {text.shownCount(visibleCount, prefs.length)}
          </CaptionText>
        }
        trailing={<ResetButton disabled={isDefaultLayout(prefs)} />}
      />
      <DraggableFlatList
        testID="layout-list"
        data={prefs}
        keyExtractor={({id}) => id}
        renderItem={renderRow}
        initialNumToRender={prefs.length}
        ListHeaderComponent={
          <CaptionText style={styles.instructions}>
            {text.instructions}
          </CaptionText>
        }
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        dragHitSlop={handleColumn}
        onDragEnd={({data, from, to}) => {
          if (from !== to) {
            dispatch(cardPrefsChanged(data));
          }
        }}
        containerStyle={styles.list}
        contentContainerStyle={columnStyle}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  instructions: {marginHorizontal: 6, marginBottom: layout.gap},
});
