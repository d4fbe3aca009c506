import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { spacing } from '../../../config/theme';
import { useFormatter } from '../../../i18n/useFormatter';
import { CommonQuestions } from './CommonQuestions';

interface SupportNoticesProps {
  isResolved: boolean;
  isTeamOffline: boolean;
}

/** What a resident reads below the latest message of the support chat. */
export function SupportNotices({
  isResolved,
  isTeamOffline,
}: SupportNoticesProps) {
  const { t } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const questionsTitle = t('messages.support.commonQuestions');
  return (
    <>
      {isResolved && (
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          style={styles.notice}
        >
          {t('messages.support.resolvedHint')}
        </AppText>
      )}
      {isTeamOffline && (
        <Column style={styles.notice}>
          <Notice
            icon="moon-outline"
            message={t('messages.support.noAgentOnline')}
            action={{
              label: questionsTitle,
              onPress: () => setIsSheetOpen(true),
            }}
          />
        </Column>
      )}
      {isSheetOpen && (
        <Sheet title={questionsTitle} onClose={() => setIsSheetOpen(false)}>
          <CommonQuestions />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.md },
});
