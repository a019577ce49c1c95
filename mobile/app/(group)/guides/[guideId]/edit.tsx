import { EditGuideForm } from '@/components/guide/EditGuideForm';
import { GuideLoader } from '@/components/guide/GuideLoader';
import { AdminOnly } from '@/components/member/AdminOnly';

export default function EditGuideScreen() {
  return (
    <GuideLoader isSnapshot title="Edit guide">
      {(guide) => (
        <AdminOnly title="Edit guide" propertyId={guide.propertyId}>
          <EditGuideForm guide={guide} />
        </AdminOnly>
      )}
    </GuideLoader>
  );
}
