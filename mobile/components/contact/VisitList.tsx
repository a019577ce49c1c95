import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useEditorSheet } from '@/components/ui/useEditorSheet';
import { useVisits } from '@/hooks/useContacts';
import { useRefetchActiveQueries } from '@/hooks/useRefetchActiveQueries';
import type { Contact, Visit } from '@/services/api/generated';
import { spacing } from '@/theme';

import { VisitCard } from './VisitCard';
import { VisitSheet } from './VisitSheet';

type VisitListProps = {
  contact: Contact;
  today: string;
  canManage: boolean;
  /** Scrolls above the visits. */
  children: ReactNode;
};

/** Lists a contact's visits. The recent ones come with `contact`, so they show offline too. */
export function VisitList({ contact, today, canManage, children }: VisitListProps) {
  const visitsQuery = useVisits(contact.id);
  const refetchQueries = useRefetchActiveQueries();
  const editor = useEditorSheet<Visit>();

  return (
    <>
      <CardList
        data={visitsQuery.data ?? contact.recentVisits}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <VisitCard visit={item} canManage={canManage} onEdit={() => editor.open(item)} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            <SectionHeader title="Visits" action={{ label: 'Add visit', onPress: editor.open }} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="hammer"
            title="No visits yet"
            message="Add one after they come, so everyone knows what was done."
          />
        }
        ListFooterComponent={
          visitsQuery.hasNextPage ? (
            <Button variant="link" label="Show earlier" onPress={visitsQuery.fetchNextPage} />
          ) : null
        }
        onRefresh={refetchQueries}
      />
      <VisitSheet
        key={editor.key}
        contactId={contact.id}
        visit={editor.item}
        today={today}
        isOpen={editor.isOpen}
        onClose={editor.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
