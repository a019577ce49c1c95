import { router } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { Contact } from '@/services/api/generated';
import { getYear } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';

import { callContact } from './callContact';

export function ContactRow({ contact, today }: { contact: Contact; today: string }) {
  return (
    <ListRow
      title={contact.name}
      subtitle={describeContact(contact, today)}
      control={
        contact.phoneUri && (
          <IconButton
            variant="tinted"
            icon="call"
            label={`Call ${contact.name}`}
            onPress={() => callContact(contact)}
          />
        )
      }
      onPress={() => router.push(`/contacts/${contact.id}`)}
    />
  );
}

function describeContact({ trade, recentVisits }: Contact, today: string): string {
  const lastDate = recentVisits.at(0)?.date;
  if (!lastDate) return trade;
  const dateText = formatDate(lastDate, { withYear: getYear(lastDate) !== getYear(today) });
  return trade ? `${trade} · last visit ${dateText}` : `Last visit ${dateText}`;
}
