import { useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Pager } from '../../components/Pager';
import { colors, spacing } from '../../config/theme';
import { useFormatter } from '../../i18n/useFormatter';
import type { ScreenProps } from '../../navigation/types';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>) {
  const { photoIds, initialIndex } = route.params;
  const { t } = useFormatter();
  const topInset = useSafeAreaInsets().top;
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const formatPosition = (index: number) =>
    t('common.photoPosition', { position: index + 1, total: photoIds.length });

  return (
    <Column fill style={styles.viewer}>
      <StatusBar barStyle="light-content" />
      <Pager
        pageKeys={photoIds}
        initialIndex={initialIndex}
        isScrollEnabled={!isZoomed}
        onPageChange={setPhotoIndex}
        renderPage={(photoId, index) => (
          <ZoomablePhoto
            photoId={photoId}
            label={formatPosition(index)}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      <Row
        justify="space-between"
        style={[styles.controls, { top: topInset + spacing.sm }]}
      >
        <IconButton
          icon="close"
          label={t('common.close')}
          appearance="white"
          onPress={navigation.goBack}
        />
        <Badge tone="neutral" label={formatPosition(photoIndex)} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: colors.viewer },
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
});
