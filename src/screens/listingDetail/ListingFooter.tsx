import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { spacing } from '../../config/theme';
import { useExternalActions } from '../../hooks/useExternalActions';
import { useFormatter } from '../../i18n/useFormatter';
import { formatListingPrice } from '../common/listingText';
import type { ListingProps } from './ListingActions';

export function ListingFooter({ summary }: ListingProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { callPhone } = useExternalActions();
  const price = formatListingPrice(summary, formatter);
  return (
    <Row wrap style={styles.footer}>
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
        <Button
          icon="call"
          label={t('listing.callNow')}
          onPress={() => callPhone(summary.phone)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { columnGap: spacing.lg },
  price: { maxWidth: '100%' },
  action: { flexGrow: 1, maxWidth: '100%' },
});
