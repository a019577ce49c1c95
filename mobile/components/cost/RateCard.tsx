import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useEditorSheet } from '@/components/ui/useEditorSheet';
import type { Extra, Property, Rate } from '@/services/api/generated';
import { spacing } from '@/theme';

import { describeUnitPrice } from './describeUnitPrice';
import { ExtraSheet } from './ExtraSheet';
import { RateSheet } from './RateSheet';

type RateCardProps = { property: Property; rate?: Rate; defaultCurrency: string };

export function RateCard({ property, rate, defaultCurrency }: RateCardProps) {
  const rateEditor = useEditorSheet<Rate>();
  const extraEditor = useEditorSheet<Extra>();
  const addExtraAction = {
    label: 'Add extra',
    accessibilityLabel: `Add extra at ${property.name}`,
    onPress: () => extraEditor.open(),
  };

  return (
    <View style={styles.section}>
      <SectionHeader title={property.name} action={rate && addExtraAction} />
      <ListCard>
        <ListRow
          leading={<IconTile icon="bed" color={property.color} />}
          title={rate ? 'Nightly rate' : 'Set a nightly rate'}
          subtitle={
            rate
              ? describeUnitPrice(rate.nightly, rate.currency, 'perNight')
              : 'Stays here are free'
          }
          onPress={() => rateEditor.open(rate)}
        />
        {rate?.extras.map((extra) => (
          <ListRow
            key={extra.id}
            leading={<IconTile icon="pricetag" color={property.color} />}
            title={extra.name}
            subtitle={describeUnitPrice(extra.price, rate.currency, extra.unit)}
            onPress={() => extraEditor.open(extra)}
          />
        ))}
      </ListCard>
      <RateSheet
        key={`rate-${rateEditor.key}`}
        property={property}
        rate={rateEditor.item}
        defaultCurrency={defaultCurrency}
        isOpen={rateEditor.isOpen}
        onClose={rateEditor.close}
      />
      {rate && (
        <ExtraSheet
          key={`extra-${extraEditor.key}`}
          rate={rate}
          extra={extraEditor.item}
          isOpen={extraEditor.isOpen}
          onClose={extraEditor.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
