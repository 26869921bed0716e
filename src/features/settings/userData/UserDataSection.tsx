import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUserDataStore } from '@/state/StoresContext';
import { useTheme } from '@/theme/ThemeContext';

import { DeleteDataSheet } from './DeleteDataSheet';

export function UserDataSection(): ReactNode {
  const { colors } = useTheme();
  const activeOperation = useUserDataStore((state) => state.activeOperation);
  const csvExport = useAsyncAction(useUserDataStore((state) => state.shareCsv));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isBusy = activeOperation !== null;
  const isSharingCsv = activeOperation === 'shareCsv';

  return (
    <Section title="Your data">
      {csvExport.hasFailed && (
        <Notice
          tone="error"
          title="Couldn’t export your history"
          message="The file couldn’t be created or shared. Check that this phone has free space, then try again."
        />
      )}
      <ListCard>
        <ListRow
          title="Export CSV"
          accessibilityLabel={isSharingCsv ? 'Exporting CSV' : undefined}
          leading={<Icon name="download-outline" color="primary" />}
          trailing={isSharingCsv && <ActivityIndicator aria-hidden color={colors.primary} />}
          hasChevron={!isSharingCsv}
          isDisabled={isBusy}
          onPress={csvExport.runAction}
        />
        <ListRow
          title="Back up or restore"
          leading={<Icon name="archive-outline" color="primary" />}
          hasChevron
          onPress={() => router.navigate('/backup')}
        />
        <ListRow
          title="Delete all data"
          titleColor="error"
          leading={<Icon name="trash-outline" color="error" />}
          isDisabled={isBusy}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && <DeleteDataSheet onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
