import { GuideDetail } from '@/components/guide/GuideDetail';
import { GuideLoader } from '@/components/guide/GuideLoader';

export default function GuideScreen() {
  return (
    <GuideLoader title="Guide">
      {(guide, property) => <GuideDetail guide={guide} property={property} />}
    </GuideLoader>
  );
}
