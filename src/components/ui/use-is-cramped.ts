import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

/** True on a narrow phone or with large text, where the words need all the room there is. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
