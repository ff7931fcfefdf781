import { useWindowDimensions } from 'react-native';
import { widths } from '../theme';

/** Two on a tablet, unless large text needs the room. */
export function useColumns(): 1 | 2 {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= widths.twoColumnsFrom ? 2 : 1;
}
