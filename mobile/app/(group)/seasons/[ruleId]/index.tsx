import { RuleDetail } from '@/components/bookingRule/RuleDetail';
import { RuleLoader } from '@/components/bookingRule/RuleLoader';

export default function RuleScreen() {
  return <RuleLoader title="Season">{(loadedRule) => <RuleDetail {...loadedRule} />}</RuleLoader>;
}
