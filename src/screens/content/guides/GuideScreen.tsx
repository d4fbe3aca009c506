import { StyleSheet, View } from 'react-native';
import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Layout';
import { LinkCard } from '../../../components/LinkCard';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SummaryRow } from '../../../components/SummaryRow';
import { colors, radii } from '../../../config/theme';
import { useExternalActions } from '../../../hooks/useExternalActions';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { CachedRecord } from '../../common/CachedRecord';
import { OfflineBanner } from '../../common/OfflineBanner';

function GuideStep({ position, text }: { position: number; text: string }) {
  const { formatDigits } = useFormatter();
  return (
    <Row gap="md" align="flex-start">
      <View style={styles.position}>
        <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatDigits(position)}
        </AppText>
      </View>
      <Column fill>
        <AppText selectable>{text}</AppText>
      </Column>
    </Row>
  );
}

export function GuideScreen({ route }: ScreenProps<'Guide'>) {
  const { t, formatName, formatText } = useFormatter();
  const { openUrl } = useExternalActions();
  const title = t('content.guides.guide');
  return (
    <CachedRecord
      collection="guides"
      recordId={route.params.guideId}
      title={title}
    >
      {(guide, cachedAt) => (
        <Screen
          title={title}
          background="card"
          banner={<OfflineBanner cachedAt={cachedAt} />}
        >
          <ScrollContent>
            <AppText role="heading" variant="title">
              {formatName(guide)}
            </AppText>
            {guide.steps.map((step, index) => (
              <GuideStep
                key={index}
                position={index + 1}
                text={formatText(step.text, step.textEn)}
              />
            ))}
            {!!guide.office && (
              <Card>
                <SummaryRow
                  leading={<IconTile icon="business" tone="blue" />}
                  title={formatText(guide.office, guide.officeEn)}
                  subtitle={t('content.guides.office')}
                />
              </Card>
            )}
            {!!guide.url && (
              <LinkCard
                icon="globe"
                tone="green"
                title={t('content.guides.website')}
                subtitle={guide.url.replace('https://', '')}
                onPress={() => openUrl(guide.url)}
              />
            )}
            <Notice message={t('content.guides.disclaimer')} />
          </ScrollContent>
        </Screen>
      )}
    </CachedRecord>
  );
}

const styles = StyleSheet.create({
  position: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
