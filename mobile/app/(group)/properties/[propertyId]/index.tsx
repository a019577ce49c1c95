import { AdminOnly } from '@/components/member/AdminOnly';
import { EditPropertyForm } from '@/components/property/EditPropertyForm';
import { PropertyLoader } from '@/components/property/PropertyLoader';

export default function EditPropertyScreen() {
  return (
    <AdminOnly title="Edit property">
      <PropertyLoader title="Edit property" fallbackHref="/properties">
        {(property) => <EditPropertyForm key={property.id} property={property} />}
      </PropertyLoader>
    </AdminOnly>
  );
}
