import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { IconDisc } from './IconDisc';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface ErrorStateProps {
  title: string;
  description?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  description = 'If this keeps happening, close Stillair and open it again.',
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={<IconDisc icon="alert-circle-outline" />}
      title={title}
      description={description}
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
