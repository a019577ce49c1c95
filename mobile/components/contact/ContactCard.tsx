import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Contact, Property } from '@/services/api/generated';
import { spacing } from '@/theme';

import { callContact } from './callContact';

export function ContactCard({ contact, property }: { contact: Contact; property: Property }) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Avatar name={contact.name} size={56} />
        <View style={styles.fill}>
          <Text role="heading" variant="section">
            {contact.name}
          </Text>
          <Text variant="label" tone="muted">
            {[contact.trade, property.name].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      {contact.notes ? <Text selectable>{contact.notes}</Text> : null}
      {contact.phoneUri && (
        <Button
          icon="call"
          label={contact.phone}
          accessibilityLabel={`Call ${contact.phone}`}
          onPress={() => callContact(contact)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
