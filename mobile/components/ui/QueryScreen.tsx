import type { Href } from 'expo-router';

import { QueryView, type QueryViewProps } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

type QueryScreenProps<Data> = QueryViewProps<Data> & { title: string; fallbackHref?: Href };

/** A `QueryView` for `children` that draw a whole screen, such as a form that needs its values. */
export function QueryScreen<Data>({
  title,
  fallbackHref,
  query,
  children,
}: QueryScreenProps<Data>) {
  const content = <QueryView query={query}>{children}</QueryView>;
  if (query.data !== undefined) return content;
  return (
    <Screen header={<ScreenHeader title={title} fallbackHref={fallbackHref} />}>{content}</Screen>
  );
}
