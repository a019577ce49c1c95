import { useState } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { showErrorToast } from '@/components/ui/showErrorToast';
import { useExportLedger, useLedgerYears } from '@/hooks/useLedger';

export function ExportLedgerButton() {
  const [isOpen, setIsOpen] = useState(false);
  const { data: years = [] } = useLedgerYears();
  const exportLedger = useExportLedger();

  function exportYear(year: number) {
    exportLedger.mutate(year, { onError: showErrorToast });
  }

  if (years.length === 0) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="share-outline"
        label="Export for a spreadsheet"
        isLoading={exportLedger.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title="Export which year?"
        actions={years.map((year) => ({
          label: String(year),
          icon: 'document-text-outline',
          onPress: () => exportYear(year),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
