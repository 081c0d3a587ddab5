import {useWindowDimensions} from 'react-native';
import {useColumnStyle} from 'components';
import {layout} from 'theme';

export const MAX_CONTENT_WIDTH = 1000;

/** Returns how many columns of at least `minColumnWidth`, scaled by the font scale, fit the screen. */
export function useColumnCount(minColumnWidth: number): number {
  const {width, fontScale} = useWindowDimensions();
  const {paddingHorizontal} = useColumnStyle(MAX_CONTENT_WIDTH);
  const availableWidth = width - 2 * paddingHorizontal + layout.gap;
  const columnPitch = minColumnWidth * fontScale + layout.gap;
  return Math.max(1, Math.floor(availableWidth / columnPitch));
}
