import {useState} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import {shallowEqual} from 'react-redux';
import {
  AppButton,
  CaptionText,
  ConfirmDialog,
  ScreenFrame,
  ScreenHeader,
  useColumnStyle,
} from 'components';
import {isDefaultLayout} from 'domain/cardLayout';
import {DEFAULT_CARD_PREFS, type CardId} from 'domain/cardPrefs';
import {useAppDispatch, useAppSelector} from 'hooks';
import {changeCardOrder} from 'store/cardLayoutThunks';
import {cardPrefsChanged, selectCardPrefs} from 'store/preferencesSlice';
import {strings} from 'strings';
import {layout} from 'theme';
import {HANDLE_WIDTH, LayoutRow} from './layoutRow';

const text = strings.cardLayout;

/** Less than a scroll view's touch slop, so that a drag on a handle activates before scrolling. */
const DRAG_ACTIVATION_DISTANCE = 4;

function renderRow({item, isActive, drag}: RenderItemParams<CardId>) {
  return <LayoutRow id={item} isDragged={isActive} onDragStart={drag} />;
}

function VisibleCount() {
  const prefs = useAppSelector(selectCardPrefs);
  const visibleCount = prefs.filter(({visible}) => visible).length;
  return (
    <CaptionText>
      {text.formatShownCount(visibleCount, prefs.length)}
    </CaptionText>
  );
}

function ResetButton() {
  const dispatch = useAppDispatch();
  const isDefault = useAppSelector(state =>
    isDefaultLayout(selectCardPrefs(state)),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <AppButton
        testID="layout-reset-button"
        variant="plain"
        title={text.reset}
        disabled={isDefault}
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
  // The list gets only ids, so that hiding a card renders one row.
  const cardIds = useAppSelector(
    state => selectCardPrefs(state).map(({id}) => id),
    shallowEqual,
  );
  const columnStyle = useColumnStyle();
  // The list's pan gesture would otherwise take every touch, and the list could not scroll.
  const handleColumn = {
    right: 0,
    width: columnStyle.paddingHorizontal + HANDLE_WIDTH,
  };

  return (
    <ScreenFrame>
      <ScreenHeader
        title={strings.dashboard.editLayout}
        subtitle={<VisibleCount />}
        trailing={<ResetButton />}
      />
      <DraggableFlatList
        testID="layout-list"
        data={cardIds}
        keyExtractor={id => id}
        renderItem={renderRow}
        initialNumToRender={cardIds.length}
        ListHeaderComponent={
          <CaptionText style={styles.instructions}>
            {text.instructions}
          </CaptionText>
        }
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        dragHitSlop={handleColumn}
        onDragEnd={({from, to}) => dispatch(changeCardOrder(from, to))}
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
