import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoViewer } from '@/components/media/PhotoViewer';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useGuides } from '@/hooks/useGuides';
import type { Guide, Property } from '@/services/api/generated';
import { setCheckedStepIds, useCheckedStepIds } from '@/stores/guideProgress';
import { spacing, useTheme } from '@/theme';
import { listPhotoKeys } from '@/utils/guidePhotos';
import { canManageProperty } from '@/utils/roles';

import { DeleteGuideButton } from './DeleteGuideButton';
import { GUIDE_KIND_DETAILS } from './guideKinds';
import { GuideProgress } from './GuideProgress';
import { StepRow } from './StepRow';

export function GuideDetail({ guide, property }: { guide: Guide; property: Property }) {
  const { colors } = useTheme();
  const { refetch } = useGuides();
  const canManage = canManageProperty(useCurrentGroup(), property.id);
  const checkedIds = useCheckedStepIds(guide);
  const [photoIndex, setPhotoIndex] = useState<number | null>(null);
  const photoKeys = listPhotoKeys(guide);
  const { icon, color } = GUIDE_KIND_DETAILS[guide.kind];
  const editAction = { label: 'Edit', onPress: () => router.push(`/guides/${guide.id}/edit`) };

  function toggleStep(stepId: string) {
    const otherIds = checkedIds.filter((id) => id !== stepId);
    setCheckedStepIds(guide.id, checkedIds.includes(stepId) ? otherIds : [...otherIds, stepId]);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Guide"
          fallbackHref="/place"
          action={canManage ? editAction : undefined}
        />
      }
      footer={
        <GuideProgress
          checkedCount={checkedIds.length}
          stepCount={guide.steps.length}
          onReset={() => setCheckedStepIds(guide.id, [])}
        />
      }
      onRefresh={refetch}
    >
      <Card style={styles.heading}>
        <View style={styles.titleRow}>
          <IconTile icon={icon} color={colors[color]} size={48} />
          <View style={styles.title}>
            <Text role="heading" variant="section">
              {guide.title}
            </Text>
            <Text variant="label" tone="muted">
              {property.name}
            </Text>
          </View>
        </View>
        {canManage && (
          <Button
            variant="link"
            icon="qr-code"
            label="Door QR"
            onPress={() => router.push(`/guides/${guide.id}/qr`)}
          />
        )}
      </Card>
      <ListCard>
        {guide.steps.map((step, index) => (
          <StepRow
            key={step.id}
            step={step}
            stepNumber={index + 1}
            isChecked={checkedIds.includes(step.id)}
            onToggle={() => toggleStep(step.id)}
            onOpenPhoto={(photoKey) => setPhotoIndex(photoKeys.indexOf(photoKey))}
          />
        ))}
      </ListCard>
      {canManage && <DeleteGuideButton guide={guide} />}
      <PhotoViewer
        storageKeys={photoKeys}
        initialIndex={photoIndex}
        onClose={() => setPhotoIndex(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  titleRow: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
  },
  title: { flexShrink: 1 },
});
