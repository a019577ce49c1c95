import { DoorQr } from '@/components/guide/DoorQr';
import { GuideLoader } from '@/components/guide/GuideLoader';
import { AdminOnly } from '@/components/member/AdminOnly';

export default function DoorQrScreen() {
  return (
    <GuideLoader title="Door QR">
      {(guide, property) => (
        <AdminOnly title="Door QR" propertyId={property.id}>
          <DoorQr guide={guide} property={property} />
        </AdminOnly>
      )}
    </GuideLoader>
  );
}
