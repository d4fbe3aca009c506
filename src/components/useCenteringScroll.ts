import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import { sizes } from '../config/theme';

type CenterItem = (centerX: number) => void;

export const CenterItemContext = createContext<CenterItem | null>(null);

/** For a horizontal `ScrollView` as wide as the screen. Provide `centerItem` to its items. */
export function useCenteringScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const width = Math.min(useWindowDimensions().width, sizes.maxContentWidth);
  const centerItem = useCallback<CenterItem>(
    centerX =>
      scrollRef.current?.scrollTo({ x: Math.max(0, centerX - width / 2) }),
    [width],
  );
  return { scrollRef, centerItem };
}

/** Centres an item when it becomes selected. Returns its `onLayout`, which is undefined outside such a view. */
export function useCenteredItem(isSelected: boolean) {
  const centerItem = useContext(CenterItemContext);
  const [centerX, setCenterX] = useState<number | null>(null);

  useEffect(() => {
    if (isSelected && centerX !== null) {
      centerItem?.(centerX);
    }
  }, [isSelected, centerX, centerItem]);

  function measureItem({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setCenterX(layout.x + layout.width / 2);
  }

  return centerItem ? measureItem : undefined;
}
