import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatListingPrice } from '../common/listingText';
import type { ListingProps } from './ListingActions';

type FooterProps = Omit<ListingProps, 'listing'>;

function MainButton({ summary, permissions }: FooterProps) {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const { callPhone } = useExternalActions();
  const params = { listingId: summary.id };
  if (permissions?.canBook) {
    return (
      <Button
        label={t('listing.requestBooking')}
        onPress={() => navigation.navigate('BookingRequest', params)}
      />
    );
  }
  if (permissions?.canEdit) {
    return (
      <Button
        icon="create-outline"
        label={t('listing.editListing')}
        onPress={() => navigation.navigate('ListingEditor', params)}
      />
    );
  }
  return (
    <Button
      icon="call"
      label={t('listing.callNow')}
      onPress={() => callPhone(summary.phone)}
    />
  );
}

export function ListingFooter({ summary, permissions }: FooterProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const price = formatListingPrice(summary, formatter);
  return (
    <Row wrap gap="lg">
      {price !== null && (
        <View style={styles.price}>
          <AppText variant="caption" color="textCaption">
            {summary.attrs.offerType === 'rent'
              ? t('listing.rent')
              : t(`listing.priceLabels.${summary.kind}`)}
          </AppText>
          <AppText variant="heading">{price}</AppText>
        </View>
      )}
      <View style={styles.action}>
        <MainButton summary={summary} permissions={permissions} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  price: { maxWidth: '100%' },
  action: { flexGrow: 1, maxWidth: '100%' },
});
