import { NewGuideForm } from '@/components/guide/NewGuideForm';
import { AdminOnly } from '@/components/member/AdminOnly';
import { PropertyLoader } from '@/components/property/PropertyLoader';

export default function NewGuideScreen() {
  return (
    <PropertyLoader title="New guide" fallbackHref="/place">
      {(property) => (
        <AdminOnly title="New guide" propertyId={property.id}>
          <NewGuideForm propertyId={property.id} />
        </AdminOnly>
      )}
    </PropertyLoader>
  );
}
