import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import type { ListingContent } from '../../../domain/listings/listing';
import { useReferenceData } from '../../../hooks/useDirectory';
import { useFormatter } from '../../../i18n/useFormatter';
import { Inset } from '../Inset';
import { PhotoGrid } from '../PhotoGrid';
import { getFieldChanges, type FieldChange } from './listingChanges';

function getChangeType({ previousValue, value }: FieldChange) {
  if (!previousValue) {
    return 'added';
  }
  return value ? 'changed' : 'removed';
}

function FieldChangeInset({ change }: { change: FieldChange }) {
  const { t } = useFormatter();
  const { label, previousValue, value } = change;
  return (
    <Inset
      caption={t(`moderation.changes.${getChangeType(change)}`, { label })}
    >
      <Row wrap style={styles.values}>
        {!!previousValue && (
          <AppText
            variant="small"
            color="textCaption"
            style={styles.previousValue}
          >
            {previousValue}
          </AppText>
        )}
        {!!value && (
          <AppText variant="label" style={styles.value}>
            {value}
          </AppText>
        )}
      </Row>
    </Inset>
  );
}

interface ChangeInsetsProps {
  approvedContent: ListingContent;
  content: ListingContent;
}

/** Shows every difference between a listing and its last approved version. */
export function ChangeInsets({ approvedContent, content }: ChangeInsetsProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const categories = useReferenceData('categories').data ?? [];
  const changes = getFieldChanges(
    approvedContent,
    content,
    categories,
    formatter,
  );
  const havePhotosChanged =
    approvedContent.photos.join() !== content.photos.join();
  const photoChangeType = content.photos.length > 0 ? 'changed' : 'removed';

  if (changes.length === 0 && !havePhotosChanged) {
    return (
      <AppText variant="small" color="textSecondary">
        {t('moderation.changes.none')}
      </AppText>
    );
  }
  return (
    <Column gap="sm">
      {changes.map(change => (
        <FieldChangeInset key={change.label} change={change} />
      ))}
      {havePhotosChanged && (
        <Inset
          caption={t(`moderation.changes.${photoChangeType}`, {
            label: t('moderation.fields.photos'),
          })}
        >
          <PhotoGrid photoIds={content.photos} />
        </Inset>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  values: { rowGap: 0 },
  value: { flexShrink: 1 },
  previousValue: { flexShrink: 1, textDecorationLine: 'line-through' },
});
