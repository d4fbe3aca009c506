import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { ErrorNotice, Notice } from '../../../components/Notice';
import {
  isContentApproved,
  isUnreviewed,
} from '../../../domain/posting/transitions';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useFormatter } from '../../../i18n/useFormatter';
import type { EditorTarget } from './types';
import type { EditorSteps } from './useEditorSteps';
import type { ListingSave } from './useListingSave';

interface EditorFooterProps {
  target: EditorTarget;
  steps: EditorSteps;
  save: ListingSave;
  hasChanges: boolean;
}

export function EditorFooter({
  target: { listing, isUnclaimed },
  steps,
  save,
  hasChanges,
}: EditorFooterProps) {
  const { t } = useFormatter();
  const isOnline = useIsOnline();
  const status = listing?.status ?? 'draft';
  const isSaving = save.pendingMode !== null;
  const isSummary = steps.step === 'summary';
  const isUnchanged = !hasChanges && isContentApproved(status);
  const finalMode = isUnclaimed ? 'publish' : 'submit';
  const nextStep = steps.step === 'details' ? 'photos' : 'summary';

  return (
    <>
      <ErrorNotice
        error={save.error}
        onRetry={isSummary ? save.retrySave : undefined}
      />
      {isSummary && isUnchanged && (
        <Notice message={t('posting.editor.unchanged')} />
      )}
      <Row wrap>
        {!isUnclaimed && isUnreviewed(status) && (
          <View style={styles.draftButton}>
            <Button
              label={t('posting.editor.saveDraft')}
              variant="secondary"
              isLoading={save.pendingMode === 'draft'}
              isDisabled={!isOnline || isSaving}
              onPress={() =>
                steps.checkUploadsFinished() && save.saveListing('draft')
              }
            />
          </View>
        )}
        <View style={styles.mainButton}>
          {isSummary ? (
            <Button
              label={t(`posting.editor.${finalMode}`)}
              isLoading={save.pendingMode === finalMode}
              isDisabled={!isOnline || isSaving || isUnchanged}
              onPress={() => save.saveListing(finalMode)}
            />
          ) : (
            <Button
              label={t(`posting.editor.next.${nextStep}`)}
              isDisabled={isSaving}
              onPress={() => steps.completeStep(nextStep)}
            />
          )}
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  draftButton: { flexGrow: 1, maxWidth: '100%' },
  mainButton: { flexGrow: 10, maxWidth: '100%' },
});
