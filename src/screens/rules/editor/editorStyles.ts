import {StyleSheet} from 'react-native';

export const editorStyles = StyleSheet.create({
  /** The first row of a card, which ends with its remove button. */
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginRight: -8,
  },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
  },
  fill: {flexGrow: 1, flexShrink: 1},
  addButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -6,
  },
});
