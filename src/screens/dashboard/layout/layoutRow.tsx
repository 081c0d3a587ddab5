import {AccessibilityInfo, Pressable, View} from 'react-native';
import {BodyText, CaptionText, Card, Icon, PartIcon, Toggle} from 'components';
import {createThemedStyles, useAppTheme} from 'contexts';
import {DEFAULT_CARD_PREFS, type CardId} from 'domain/cardPrefs';
import {isSensorKey} from 'domain/sensors';
import {useAppDispatch, useAppSelector} from 'hooks';
import {changeCardOrder, changeCardVisibility} from 'store/cardLayoutThunks';
import {selectHasKit, selectIsSensorOnKit} from 'store/connectionSlice';
import {selectCardPrefs} from 'store/preferencesSlice';
import {strings} from 'strings';

const text = strings.cardLayout;

export const HANDLE_WIDTH = 52;
const CARD_COUNT = DEFAULT_CARD_PREFS.length;

type Props = {id: CardId; isDragged: boolean; onDragStart(): void};

function listMoves(index: number) {
  return [
    {name: 'moveUp', label: text.moveUp, toIndex: index - 1},
    {name: 'moveDown', label: text.moveDown, toIndex: index + 1},
    {name: 'moveToTop', label: text.moveToTop, toIndex: 0},
  ].filter(
    ({toIndex}) => toIndex >= 0 && toIndex < CARD_COUNT && toIndex !== index,
  );
}

export function LayoutRow({id, isDragged, onDragStart}: Props) {
  const styles = useStyles();
  const {colors} = useAppTheme();
  const dispatch = useAppDispatch();
  const index = useAppSelector(state =>
    selectCardPrefs(state).findIndex(pref => pref.id === id),
  );
  const isVisible = useAppSelector(state =>
    selectCardPrefs(state).some(pref => pref.id === id && pref.visible),
  );
  const isMissing = useAppSelector(
    state =>
      isSensorKey(id) && selectHasKit(state) && !selectIsSensorOnKit(state, id),
  );
  const name = strings.cardNames[id];
  const moves = listMoves(index);
  const details = [
    isSensorKey(id) ? text.sensor : text.control,
    isMissing && strings.readings.notOnKit,
    !isVisible && text.hidden,
  ];

  function runMove(actionName: string) {
    const move = moves.find(candidate => candidate.name === actionName);
    if (move) {
      dispatch(changeCardOrder(index, move.toIndex));
      AccessibilityInfo.announceForAccessibility(
        text.formatPosition(name, move.toIndex + 1, CARD_COUNT),
      );
    }
  }

  return (
    <Card
      testID={`layout-${id}-row`}
      style={[styles.row, isDragged && styles.draggedRow]}>
      <PartIcon id={id} size={24} isMuted={!isVisible} />
      <View style={styles.texts}>
        <BodyText tone={isVisible ? 'text' : 'mutedText'}>{name}</BodyText>
        <CaptionText>{details.filter(Boolean).join(' · ')}</CaptionText>
      </View>
      <Toggle
        testID={`layout-${id}-switch`}
        label={text.formatShowLabel(name)}
        value={isVisible}
        onChange={value => dispatch(changeCardVisibility(id, value))}
      />
      <Pressable
        testID={`layout-${id}-handle`}
        role="button"
        aria-label={text.formatPosition(name, index + 1, CARD_COUNT)}
        accessibilityHint={text.moveHint}
        accessibilityActions={moves.map(({name: actionName, label}) => ({
          name: actionName,
          label,
        }))}
        onAccessibilityAction={event => runMove(event.nativeEvent.actionName)}
        onPressIn={onDragStart}
        style={styles.handle}>
        <Icon
          name="drag-horizontal-variant"
          size={24}
          color={isDragged ? colors.primary : colors.mutedText}
        />
      </Pressable>
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  // The list measures each row to move it, so the spacing is a margin rather than a gap.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginBottom: 6,
    paddingVertical: 0,
    paddingRight: 0,
    borderRadius: 16,
  },
  draggedRow: {
    backgroundColor: colors.tint,
    boxShadow: `0 0 0 2px ${colors.primary}`,
  },
  texts: {flex: 1, paddingVertical: 8, paddingLeft: 14, paddingRight: 8},
  handle: {
    width: HANDLE_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
