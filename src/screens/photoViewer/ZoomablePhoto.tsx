import { useRef, useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../i18n/useFormatter';
import { Photo } from '../common/Photo';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

interface ZoomablePhotoProps {
  photoId: string;
  label: string;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

/** Zooms by pinch or double tap, and pans while zoomed. */
export function ZoomablePhoto({
  photoId,
  label,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps) {
  const { t } = useFormatter();
  const { width, height } = useWindowDimensions();
  const [hasFailed, setHasFailed] = useState(false);
  const [animatedScale] = useState(() => new Animated.Value(1));
  const [animatedOffset] = useState(() => new Animated.ValueXY());
  const transform = useRef({ scale: 1, x: 0, y: 0 });

  function updateTransform(newScale: number, deltaX = 0, deltaY = 0) {
    const scale = clampValue(newScale, 1, MAX_SCALE);
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    const x = clampValue(transform.current.x + deltaX, -maxX, maxX);
    const y = clampValue(transform.current.y + deltaY, -maxY, maxY);
    transform.current = { scale, x, y };
    animatedScale.setValue(scale);
    animatedOffset.setValue({ x, y });
    onZoomChange(scale > 1);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(event =>
        updateTransform(transform.current.scale * event.scaleChange),
      ),
    Gesture.Pan()
      .runOnJS(true)
      .enabled(isZoomed)
      .onChange(event =>
        updateTransform(transform.current.scale, event.changeX, event.changeY),
      ),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onStart(() => updateTransform(isZoomed ? 1 : DOUBLE_TAP_SCALE)),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.page}>
        {hasFailed && (
          <AppText color="textInverse" align="center">
            {t('common.photoFailed')}
          </AppText>
        )}
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            {
              transform: [
                ...animatedOffset.getTranslateTransform(),
                { scale: animatedScale },
              ],
            },
          ]}
        >
          <Photo
            photoId={photoId}
            size="display"
            contentFit="contain"
            accessibilityLabel={label}
            onError={() => setHasFailed(true)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
