import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import type { IconAppearance } from '../../components/IconTile';
import { Pager } from '../../components/Pager';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing, tones } from '../../config/theme';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Photo } from './Photo';

const ICON_HEIGHT = 168;
const PHOTO_ASPECT_RATIO = 3 / 2;

export interface DetailHeaderProps extends IconAppearance {
  photoIds: string[];
}

/** Excludes the status bar. Photos take at most half of the window. */
export function useHeaderHeight(photoIds: string[]): number {
  const { width, height } = useWindowDimensions();
  const photoHeight =
    Math.min(width, sizes.maxContentWidth) / PHOTO_ASPECT_RATIO;
  return photoIds.length > 0
    ? Math.round(Math.min(photoHeight, height / 2))
    : ICON_HEIGHT;
}

/** A record's photos over its icon, which shows alone without photos or a connection. */
export function DetailHeader({ photoIds, icon, tone }: DetailHeaderProps) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const topInset = useSafeAreaInsets().top;
  const [photoIndex, setPhotoIndex] = useState(0);
  const { background, foreground } = tones[tone];
  const height = topInset + useHeaderHeight(photoIds);
  const formatPosition = (index: number) =>
    t('common.photoPosition', { position: index + 1, total: photoIds.length });

  return (
    <View style={{ height, backgroundColor: background }}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={`shade-${tone}`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={foreground} stopOpacity={0} />
            <Stop offset="1" stopColor={foreground} stopOpacity={0.28} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#shade-${tone})`} />
      </Svg>
      <View
        style={[StyleSheet.absoluteFill, styles.icon, { paddingTop: topInset }]}
      >
        <Icon name={icon} size={80} color={foreground} />
      </View>
      {photoIds.length > 0 && (
        <Pager
          pageKeys={photoIds}
          onPageChange={setPhotoIndex}
          renderPage={(photoId, index) => (
            <Touchable
              aria-label={formatPosition(index)}
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  photoIds,
                  initialIndex: index,
                })
              }
              style={StyleSheet.absoluteFill}
            >
              <Photo photoId={photoId} size="display" />
            </Touchable>
          )}
        />
      )}
      {photoIds.length > 1 && (
        <View style={styles.position}>
          <Badge tone="neutral" label={formatPosition(photoIndex)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
  position: { position: 'absolute', right: spacing.lg, bottom: spacing.xxl },
});
