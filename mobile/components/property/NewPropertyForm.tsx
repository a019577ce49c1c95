import { router } from 'expo-router';

import { FormScreen } from '@/components/ui/FormScreen';
import { showToast } from '@/components/ui/Toast';
import { useCurrentGroup } from '@/hooks/useGroups';
import { useCreateProperty } from '@/hooks/useProperties';
import type { Property } from '@/services/api/generated';
import { navigateBack } from '@/utils/navigation';

import { PropertyFields } from './PropertyFields';
import {
  getDefaultPropertyInput,
  toPropertyInput,
  usePropertyForm,
  type PropertyFormValues,
} from './usePropertyForm';

/** Adds a property. The first one leads on to the calendar, where it can be booked. */
export function NewPropertyForm({ properties }: { properties: readonly Property[] }) {
  const group = useCurrentGroup();
  const form = usePropertyForm(getDefaultPropertyInput(properties));
  const createProperty = useCreateProperty();

  async function saveProperty(values: PropertyFormValues) {
    const isFirstProperty = properties.length === 0;
    const property = await createProperty.mutateAsync({
      path: { groupId: group.id },
      body: toPropertyInput(values),
    });
    showToast(`${property.name} added`);
    if (isFirstProperty) {
      router.dismissTo('/calendar');
    } else {
      navigateBack('/properties');
    }
  }

  return (
    <FormScreen title="New property" form={form} onSubmit={saveProperty} fallbackHref="/properties">
      <PropertyFields form={form} />
    </FormScreen>
  );
}
