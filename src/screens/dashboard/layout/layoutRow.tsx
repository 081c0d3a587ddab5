import {AccessibilityInfo, Pressable, View} from 'react-native';
import {BodyText, CaptionText, Card, Icon, Toggle} from 'components';
import {createThemedStyles, useAppTheme} from 'contexts';
import {moveCard, setCardVisibility} from 'domain/cardLayout';
import {CARDS, type CardPref} from 'domain/cardPrefs';
import {isSensorKey} from 'domain/sensors';
import {useAppDispatch, useAppSelector} from 'hooks';
import {selectHasKit, selectIsSensorOnKit} from 'store/connectionSlice';
import {cardPrefsChanged, selectCardPrefs} from 'store/preferencesSlice';
import {strings} from 'strings';

const text = strings.cardLayout;

export const HANDLE_WIDTH = 52;

type Props = {pref: CardPref; isDragged: boolean; onDragStart(): void};

function listMoves(index: number, cardCount: number) {
  return [
    {name: 'moveUp', label: text.moveUp, toIndex: index - 1},
    {name: 'moveDown', label: text.moveDown, toIndex: index + 1},
    {name: 'moveToTop', label: text.moveToTop, toIndex: 0},
  ].filter(
    ({toIndex}) => toIndex >= 0 && toIndex < cardCount && toIndex !== index,
  );
}

export function LayoutRow({pref, isDragged, onDragStart}: Props) {
  const {id, visible, order} = pref;
  const styles = useStyles();
  const {accents, colors} = useAppTheme();
  const dispatch = useAppDispatch();
  const prefs = useAppSelector(selectCardPrefs);
  const isMissing = useAppSelector(
    state =>
      isSensorKey(id) && selectHasKit(state) && !selectIsSensorOnKit(state, id),
  );
  const {icon, accent} = CARDS[id];
  const name = strings.cardNames[id];
  const moves = listMoves(order, prefs.length);
  const details = [
    isSensorKey(id) ? text.sensor : text.control,
    isMissing && strings.readings.notOnKit,
    !visible && text.hidden,
  ];

  function runMove(actionName: string) {
    const move = moves.find(candidate => candidate.name === actionName);
    if (move) {
      dispatch(cardPrefsChanged(moveCard(prefs, order, move.toIndex)));
      AccessibilityInfo.announceForAccessibility(
        text.position(name, move.toIndex + 1, prefs.length),
      );
    }
  }

  return (
    <Card
      testID={`layout-${id}-row`}
      style={[styles.row, isDragged && styles.draggedRow]}>
      <Icon
        name={icon}
        size={24}
        color={visible ? accents[accent] : colors.outline}
      />
      <View style={styles.texts}>
        <BodyText tone={visible ? 'text' : 'mutedText'}>{name}</BodyText>
        <CaptionText>{details.filter(Boolean).join(' · ')}</CaptionText>
      </View>
      <Toggle
        testID={`layout-${id}-switch`}
        label={text.show(name)}
        value={visible}
        onChange={value =>
          dispatch(cardPrefsChanged(setCardVisibility(prefs, id, value)))
        }
      />
      <Pressable
        testID={`layout-${id}-handle`}
        role="button"
        aria-label={text.position(name, order + 1, prefs.length)}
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
