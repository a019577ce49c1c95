import { useState } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader, type HeaderAction } from '@/components/ui/ScreenHeader';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useToday } from '@/hooks/useToday';
import type { Contact, Property } from '@/services/api/generated';
import { canManageProperty } from '@/utils/roles';

import { ContactCard } from './ContactCard';
import { ContactMenu } from './ContactMenu';
import { VisitList } from './VisitList';

export function ContactDetail({ contact, property }: { contact: Contact; property: Property }) {
  const today = useToday(property);
  const canManage = canManageProperty(useCurrentGroup(), property.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuAction: HeaderAction = {
    label: 'Contact options',
    icon: 'ellipsis-horizontal',
    onPress: () => setIsMenuOpen(true),
  };

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title="Contact"
          fallbackHref="/place"
          action={canManage ? menuAction : undefined}
        />
      }
    >
      <VisitList contact={contact} today={today} canManage={canManage}>
        <ContactCard contact={contact} property={property} />
      </VisitList>
      <ContactMenu contact={contact} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Screen>
  );
}
