import {Pressable, useWindowDimensions, View} from 'react-native';
import {BodyText} from 'components';
import {createThemedStyles} from 'contexts';
import type {Operator} from 'domain/rules';
import {strings} from 'strings';
import {layout} from 'theme';
import {conditionChanged} from './editorSlice';
import {useEditorDispatch, useEditorSelector} from './editorStore';

/** In a narrower window, the six operators take two rows. */
const MIN_WIDTH_FOR_ONE_ROW = 360;

type Props = {index: number; operators: readonly Operator[]};

/** Cells of equal width, each with the symbol of an operator above its name. */
export function OperatorPicker({index, operators}: Props) {
  const styles = useStyles();
  const dispatch = useEditorDispatch();
  const selectedOp = useEditorSelector(
    ({draft}) => draft.conditions[index]?.op,
  );
  const {width, fontScale} = useWindowDimensions();
  const flexBasis = width < MIN_WIDTH_FOR_ONE_ROW * fontScale ? '30%' : 0;
  return (
    <View
      role="radiogroup"
      aria-label={strings.ruleEditor.comparison}
      style={styles.grid}>
      {operators.map(op => {
        const {symbol, word} = strings.ruleEditor.operators[op];
        const isSelected = op === selectedOp;
        const tone = isSelected ? 'onPrimary' : 'text';
        return (
          <Pressable
            key={op}
            testID={`condition-${index}-op-${op}`}
            role="radio"
            aria-label={word}
            aria-checked={isSelected}
            onPress={() => dispatch(conditionChanged({index, changes: {op}}))}
            style={({pressed}) => [
              styles.cell,
              {flexBasis},
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}>
            <BodyText tone={tone} style={styles.symbol}>
              {symbol}
            </BodyText>
            <BodyText tone={tone} style={styles.word}>
              {word}
            </BodyText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 5},
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: 3,
    paddingBottom: 6,
    borderRadius: layout.controlRadius,
    backgroundColor: colors.fill,
  },
  selected: {backgroundColor: colors.primary},
  pressed: {opacity: 0.6},
  symbol: {fontSize: 22, lineHeight: 26, fontWeight: '600'},
  word: {fontSize: 12, lineHeight: 15, fontWeight: '600', textAlign: 'center'},
}));
