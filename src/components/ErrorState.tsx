import { hasErrorCode } from '../domain/callables/AppError';
import { useFormatter } from '../i18n/useFormatter';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry(): void;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps) {
  const { t, formatError } = useFormatter();
  return (
    <EmptyState
      icon={
        hasErrorCode(error, 'common.network') ? 'cloud-offline' : 'alert-circle'
      }
      tone="neutral"
      title={title ?? t('common.loadFailed')}
      message={formatError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
