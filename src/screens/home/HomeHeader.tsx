import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SvgXml } from 'react-native-svg';
import { HERO_SVG } from '../../assets/heroSvg';
import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Icon, InlineIcon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { district } from '../../config/district';
import { colors, radii, shadows, sizes, spacing } from '../../config/theme';
import { useCurrentAreaId } from '../../hooks/useLocation';
import { usePreference } from '../../hooks/usePreference';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AreaSheet } from '../common/AreaSheet';
import { useSearchPlaceholder } from '../common/useSearchPlaceholder';
import { NotificationBell } from '../notifications/NotificationBell';

const HERO_ASPECT_RATIO = 390 / 220;

function AreaButton() {
  const { t, formatArea, formatName } = useFormatter();
  const areaId = useCurrentAreaId();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const area = areaId ? formatArea(areaId) : formatName(district);
  return (
    <>
      <Touchable
        accessibilityHint={t('common.location.chooseArea')}
        onPress={() => setIsSheetOpen(true)}
      >
        <AppText variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('common.appName')}
        </AppText>
        <Row gap="xs">
          <Icon name="location" size={16} />
          <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {area}
          </AppText>
          <Icon name="chevron-down" size={16} />
        </Row>
      </Touchable>
      {isSheetOpen && <AreaSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function LanguageButton() {
  const { t } = useFormatter();
  const [language, setLanguage] = usePreference('language');
  return (
    <Touchable
      aria-label={`${t('home.otherLanguageShort')}: ${t('home.switchLanguage')}`}
      onPress={() => setLanguage(language === 'bn' ? 'en' : 'bn')}
      style={styles.languageButton}
    >
      <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('home.otherLanguageShort')}
      </AppText>
    </Touchable>
  );
}

export function HomeHeader() {
  const searchPlaceholder = useSearchPlaceholder();
  const navigation = useAppNavigation();
  const topInset = useSafeAreaInsets().top;
  return (
    <View>
      <View
        style={[styles.sky, { paddingTop: Math.max(0, topInset - spacing.xl) }]}
      >
        <View aria-hidden style={styles.artwork}>
          <SvgXml xml={HERO_SVG} width="100%" height="100%" />
        </View>
      </View>
      <Row
        align="flex-start"
        style={[styles.buttons, { top: topInset + spacing.md }]}
      >
        <Column fill align="flex-start">
          <AreaButton />
        </Column>
        <LanguageButton />
        <NotificationBell />
      </Row>
      <Touchable
        onPress={() => navigation.navigate('Search')}
        style={styles.search}
      >
        <InlineIcon name="search-outline" size={22} color={colors.link} />
        <Column fill>
          <AppText color="textCaption" numberOfLines={1}>
            {searchPlaceholder}
          </AppText>
        </Column>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { backgroundColor: colors.heroSky },
  artwork: { width: '100%', aspectRatio: HERO_ASPECT_RATIO },
  buttons: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  languageButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  search: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    marginTop: -sizes.control / 2,
    marginHorizontal: spacing.lg,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
