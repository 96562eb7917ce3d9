import { HEALTH_KINDS, type HealthKind, type HealthOperation } from './health';

export interface EntryHealthStatus {
  /** The kinds of which Health holds a sample for the entry. */
  linkedKinds: HealthKind[];
  pendingOperations: HealthOperation[];
}

interface EntryHealthDescription {
  /** Names the samples that are in Health and up to date. */
  writtenText: string;
  pendingText: string | null;
}

/** "mood", "fatigue and mood" or "headache, fatigue and mood". */
export function formatHealthKinds(kinds: readonly HealthKind[]): string {
  return kinds.join(', ').replace(/, (\w+)$/, ' and $1');
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** While the link is off, a pending write only removes the sample that it would have replaced. */
export function describeEntryHealth(
  { linkedKinds, pendingOperations }: EntryHealthStatus,
  isLinkOn: boolean,
): EntryHealthDescription {
  const writtenKinds: HealthKind[] = [];
  const kindsToWrite: HealthKind[] = [];
  const kindsToRemove: HealthKind[] = [];
  for (const kind of HEALTH_KINDS) {
    const operation = pendingOperations.find((pending) => pending.kind === kind);
    if (operation?.shouldWrite && isLinkOn) {
      kindsToWrite.push(kind);
    } else if (linkedKinds.includes(kind)) {
      (operation ? kindsToRemove : writtenKinds).push(kind);
    }
  }

  const emptyText = kindsToWrite.length > 0 ? 'Not yet' : 'Nothing';
  const pendingSentences = [
    kindsToWrite.length > 0 && `Waiting to write ${formatHealthKinds(kindsToWrite)}.`,
    kindsToRemove.length > 0 && `Waiting to remove ${formatHealthKinds(kindsToRemove)}.`,
  ];
  return {
    writtenText: capitalizeText(writtenKinds.join(', ')) || emptyText,
    pendingText: pendingSentences.filter(Boolean).join(' ') || null,
  };
}
