import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { InlineIcon } from '../../../components/Icon';
import { Column, Divider } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { colors, sizes, spacing } from '../../../config/theme';
import { useFormatter } from '../../../i18n/useFormatter';

export function CommonQuestions() {
  const { t } = useFormatter();
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const questions = t('messages.support.questions', { returnObjects: true });

  return (
    <Card style={styles.card}>
      {questions.map(({ question, answer }, index) => {
        const isExpanded = index === expandedIndex;
        return (
          <Fragment key={question}>
            {index > 0 && <Divider />}
            <Touchable
              aria-expanded={isExpanded}
              onPress={() => setExpandedIndex(isExpanded ? null : index)}
              style={styles.question}
            >
              <Column fill>
                <AppText variant="label">{question}</AppText>
              </Column>
              <InlineIcon
                name={isExpanded ? 'chevron-up' : 'chevron-down'}
                size={18}
                color={colors.textCaption}
              />
            </Touchable>
            {isExpanded && (
              <AppText
                variant="small"
                color="textSecondary"
                style={styles.answer}
              >
                {answer}
              </AppText>
            )}
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  answer: { paddingBottom: spacing.md },
});
