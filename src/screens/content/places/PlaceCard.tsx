import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconText } from '../../../components/IconText';
import type { IconAppearance } from '../../../components/IconTile';
import { Column } from '../../../components/Layout';
import { SummaryRow } from '../../../components/SummaryRow';
import { Touchable } from '../../../components/Touchable';
import { spacing, tones } from '../../../config/theme';
import type { Place } from '../../../domain/places/place';
import { useLocationText } from '../../../hooks/useLocation';
import { useFormatter } from '../../../i18n/useFormatter';
import { Photo, Thumbnail } from '../../common/Photo';

export const PLACE_APPEARANCE: IconAppearance = { icon: 'map', tone: 'sky' };

interface PlaceProps {
  place: Place;
  onPress(): void;
}

export function PlaceCard({ place, onPress }: PlaceProps) {
  const { formatName, formatText } = useFormatter();
  const locationText = useLocationText(place);
  const [coverPhotoId] = place.photos;
  const history = formatText(place.history, place.historyEn);
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <View
          style={[styles.picture, coverPhotoId ? styles.photo : styles.icon]}
        >
          <Icon
            name={PLACE_APPEARANCE.icon}
            size={44}
            color={tones.sky.foreground}
          />
          {!!coverPhotoId && <Photo photoId={coverPhotoId} size="display" />}
        </View>
        <Column gap="xs" style={styles.text}>
          <AppText variant="heading">{formatName(place)}</AppText>
          <IconText
            icon="location-outline"
            text={locationText}
            variant="caption"
            color="textCaption"
          />
          {!!history && (
            <AppText variant="small" color="textSecondary" numberOfLines={2}>
              {history}
            </AppText>
          )}
        </Column>
      </Card>
    </Touchable>
  );
}

export function PlaceRow({ place, onPress }: PlaceProps) {
  const { formatName } = useFormatter();
  return (
    <Card>
      <SummaryRow
        leading={
          <Thumbnail
            {...PLACE_APPEARANCE}
            photoId={place.photos[0]}
            size={56}
          />
        }
        title={formatName(place)}
        subtitle={useLocationText(place)}
        hasChevron
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.sky.background,
  },
  photo: { aspectRatio: 2 },
  icon: { height: 96 },
  text: { padding: spacing.md },
});
