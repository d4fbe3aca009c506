import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useFormatter } from '../../../i18n/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

const LEGAL_ROUTES = ['Terms', 'Privacy'] as const;

export function LegalLinks() {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <Row wrap gap="xl" justify="center" style={styles.links}>
      {LEGAL_ROUTES.map(routeName => (
        <Button
          key={routeName}
          label={t(`accounts.legal.${routeName}.title`)}
          variant="link"
          isCompact
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { rowGap: 0 },
});
