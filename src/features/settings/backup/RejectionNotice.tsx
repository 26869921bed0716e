import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { MAX_BACKUP_SIZE_MB, type BackupRejection } from '@/data/backup';

/** Names the cause of `rejection` and the next step, in the user's words. */
function describeRejection(rejection: BackupRejection): { title: string; advice: string } {
  switch (rejection.reason) {
    case 'oversized':
      return {
        title: 'That file is too large',
        advice: `A backup can be at most ${MAX_BACKUP_SIZE_MB} MB. Check that you chose the right file.`,
      };
    case 'empty':
      return {
        title: 'That file is empty',
        advice: 'If it’s in cloud storage, let it finish downloading and choose it again.',
      };
    case 'invalidJson':
      return {
        title: 'That backup is incomplete',
        advice: 'It was cut off or altered after it was made. Try another copy.',
      };
    case 'unknownFormat':
      return {
        title: 'That isn’t a Fovea backup',
        advice: 'Choose a file made with Create backup, not a CSV export.',
      };
    case 'newerVersion':
      return {
        title: 'That backup is from a newer version',
        advice: 'Update Fovea, then choose it again.',
      };
    case 'invalidValue':
      return {
        title: 'That backup is damaged',
        advice: `The entry “${rejection.path}” is missing or not valid. Try another copy.`,
      };
  }
}

export function RejectionNotice({ rejection }: { rejection: BackupRejection }): ReactNode {
  const { title, advice } = describeRejection(rejection);
  return <Notice tone="error" title={title} message={`${advice} Nothing was changed.`} />;
}
