import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { ScrollContent } from './ScrollContent';
import { Skeleton, type SkeletonLayout } from './Skeleton';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch(): unknown };
  /** `inline` also makes the error state a notice, for use inside other content. */
  layout?: SkeletonLayout;
  children(data: Data): ReactNode;
}

/** Renders a query's data, its loading skeleton, or its error state with a retry. */
export function QueryView<Data>({ query, layout, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Skeleton layout={layout} />;

  const retryAction = { label: 'Try again', onPress: () => void query.refetch() };
  if (layout === 'inline')
    return <Notice tone="error" message="This couldn’t be loaded." actions={[retryAction]} />;
  return (
    <ScrollContent>
      <EmptyState
        icon="alert-circle"
        title="This couldn’t be loaded"
        message="Nothing has been lost. Please try again."
      >
        <Button {...retryAction} />
      </EmptyState>
    </ScrollContent>
  );
}
