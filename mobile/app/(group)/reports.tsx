import { AdminOnly } from '@/components/member/AdminOnly';
import { ReportCard } from '@/components/moderation/ReportCard';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useReports } from '@/hooks/useReports';

export default function ReportsScreen() {
  return (
    <AdminOnly title="Reports">
      <OpenReports />
    </AdminOnly>
  );
}

function OpenReports() {
  const query = useReports();
  return (
    <Screen scrollable={false} header={<ScreenHeader title="Reports" fallbackHref="/more" />}>
      <QueryView query={query}>
        {(reports) => (
          <CardList
            data={reports}
            renderItem={({ item }) => <ReportCard report={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="shield-checkmark"
                title="No open reports"
                message="When someone reports a post, comment or photo from your family, it waits here for you."
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
