import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { colors, radii, spacing } from '../../../config/theme';
import { useFormatter } from '../../../i18n/useFormatter';
import { STEPS, type Step } from './useEditorSteps';

export function StepProgress({ step }: { step: Step }) {
  return (
    <Row aria-hidden style={styles.progress}>
      {STEPS.map((name, index) => (
        <View
          key={name}
          style={[
            styles.segment,
            index <= STEPS.indexOf(step) && styles.reachedSegment,
          ]}
        />
      ))}
    </Row>
  );
}

export function StepHeader({ step }: { step: Step }) {
  const { t } = useFormatter();
  return (
    <Column>
      <AppText aria-live="polite" variant="caption" color="textCaption">
        {t('posting.editor.stepPosition', {
          position: STEPS.indexOf(step) + 1,
          total: STEPS.length,
        })}
      </AppText>
      <AppText role="heading" variant="title">
        {t(`posting.editor.steps.${step}`)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  reachedSegment: { backgroundColor: colors.primary },
});
