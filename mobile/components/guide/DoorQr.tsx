import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CopyButton } from '@/components/ui/CopyButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useGuestLink } from '@/hooks/useGuides';
import { usePrint } from '@/hooks/usePrint';
import type { Guide, Property } from '@/services/api/generated';
import { printColors, radius, spacing } from '@/theme';

import { buildDoorSignHtml, type DoorSign } from './doorSign';
import { RegenerateLinkButton } from './RegenerateLinkButton';

const QR_CODE_SIZE = 200;

export function DoorQr({ guide, property }: { guide: Guide; property: Property }) {
  const linkQuery = useGuestLink(guide.id);
  return (
    <Screen header={<ScreenHeader title="Door QR" fallbackHref={`/guides/${guide.id}`} />}>
      <QueryView query={linkQuery}>
        {({ url }) => (
          <>
            <PrintableSign propertyName={property.name} guideTitle={guide.title} url={url} />
            <CopyButton variant="secondary" label="Copy link" text={url} />
            <RegenerateLinkButton guideId={guide.id} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function PrintableSign(sign: DoorSign) {
  const printSign = usePrint(buildDoorSignHtml(sign));
  return (
    <>
      <Card>
        <Text bold tone="primary" style={styles.centered}>
          {sign.propertyName}
        </Text>
        <Text role="heading" variant="title" style={styles.centered}>
          {sign.guideTitle}
        </Text>
        <View accessible role="img" aria-label="QR code for this guide" style={styles.code}>
          <QRCode value={sign.url} size={QR_CODE_SIZE} />
        </View>
        <Text variant="label" tone="muted" style={styles.centered}>
          Guests scan it to see the steps. They need no app or account.
        </Text>
      </Card>
      <Banner
        tone="warning"
        icon="eye"
        title="Anyone with this code can read this guide"
        message="Keep lock and alarm codes out of it if the sign hangs outside."
      />
      <Button icon="print-outline" label="Print sign" onPress={printSign} />
    </>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // Scanners need a light margin around the code, in dark mode too.
  code: {
    alignSelf: 'center',
    marginVertical: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: printColors.paper,
  },
});
