import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Layout';
import { colors } from '../../../config/theme';
import { useFormatter } from '../../../i18n/useFormatter';

export function OrDivider() {
  const { t } = useFormatter();
  return (
    <Row gap="lg">
      <View style={styles.line} />
      <AppText variant="small" color="textCaption">
        {t('accounts.signIn.or')}
      </AppText>
      <View style={styles.line} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, height: 1, backgroundColor: colors.border },
});
