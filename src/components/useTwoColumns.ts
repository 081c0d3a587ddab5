import {useWindowDimensions} from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 740;
const MAX_TWO_COLUMN_WIDTH = 1040;

/** Whether two columns of cards fit at the current font scale, and the width limit to use then. */
export function useTwoColumns() {
  const {width, fontScale} = useWindowDimensions();
  const hasTwoColumns = width / Math.max(fontScale, 1) >= MIN_TWO_COLUMN_WIDTH;
  return {
    hasTwoColumns,
    maxWidth: hasTwoColumns ? MAX_TWO_COLUMN_WIDTH : undefined,
  };
}
