import { randomUUID } from 'expo-crypto';

import type { GuideFormValues, StepValues } from './guideFormValues';

/** The common ancestor, this device's unsaved edit, and the edit that was saved first. */
type Versions<Value> = { base: Value; local: Value; remote: Value };

/** A three-way merge by step ID. Where both sides changed a step, both versions are kept. */
export function mergeGuideEdits(versions: Versions<GuideFormValues>): GuideFormValues {
  const { base, local, remote } = versions;
  const stepIds = mergeOrder(mapVersions(versions, ({ steps }) => steps.map(({ id }) => id)));
  return {
    kind: local.kind === base.kind ? remote.kind : local.kind,
    title: local.title === base.title ? remote.title : local.title,
    steps: stepIds.flatMap((stepId) =>
      mergeStep(mapVersions(versions, ({ steps }) => steps.find(({ id }) => id === stepId))),
    ),
  };
}

function mergeStep({ base, local, remote }: Versions<StepValues | undefined>): StepValues[] {
  if (isSameStep(remote, base)) return local ? [local] : [];
  if (!local || isSameStep(local, base) || isSameStep(local, remote)) return remote ? [remote] : [];

  // A photo that the server already had is now either on `remote` or deleted.
  const isNewPhoto = local.photoKey !== base?.photoKey && local.photoKey !== remote?.photoKey;
  const photoKey = isNewPhoto ? local.photoKey : '';
  return remote ? [remote, { ...local, id: randomUUID(), photoKey }] : [{ ...local, photoKey }];
}

/** Follows the side that reordered, and inserts the other side's steps after their predecessors. */
function mergeOrder({ base, local, remote }: Versions<string[]>): string[] {
  const [primaryIds, secondaryIds] = isReordered(base, local) ? [local, remote] : [remote, local];
  const mergedIds = [...primaryIds];
  secondaryIds.forEach((id, index) => {
    if (mergedIds.includes(id)) return;
    mergedIds.splice(mergedIds.indexOf(secondaryIds[index - 1]) + 1, 0, id);
  });
  return mergedIds;
}

function isReordered(baseIds: string[], editedIds: string[]): boolean {
  const keptIds = editedIds.filter((id) => baseIds.includes(id));
  return baseIds.filter((id) => keptIds.includes(id)).some((id, index) => id !== keptIds[index]);
}

function isSameStep(first: StepValues | undefined, second: StepValues | undefined): boolean {
  return first?.text.trim() === second?.text.trim() && first?.photoKey === second?.photoKey;
}

function mapVersions<Value>(
  { base, local, remote }: Versions<GuideFormValues>,
  select: (values: GuideFormValues) => Value,
): Versions<Value> {
  return { base: select(base), local: select(local), remote: select(remote) };
}
