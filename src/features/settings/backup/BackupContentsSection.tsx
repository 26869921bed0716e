import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';

export function BackupContentsSection(): ReactNode {
  return (
    <Section title="What a backup holds">
      <ListCard>
        <ListRow
          title="Every session, and your settings"
          subtitle="Drill levels and your light come with them."
          leading={<Icon name="checkmark-circle-outline" color="success" />}
        />
        <ListRow
          title="The names of your focus tasks"
          subtitle="The file isn’t encrypted, so keep it private."
          leading={<Icon name="checkmark-circle-outline" color="success" />}
        />
        <ListRow
          title="Not your subscription"
          subtitle="On a new phone, use Restore purchases."
          leading={<Icon name="remove-circle-outline" color="textSecondary" />}
        />
      </ListCard>
    </Section>
  );
}
