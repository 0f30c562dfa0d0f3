import type { ReactNode } from 'react';
import type { ResourceState } from '../../hooks/useResource';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface ResourceViewProps<Data> {
  resource: ResourceState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders `children` once `resource` has data, and its loading or error state until then. */
export function ResourceView<Data>({
  resource,
  children,
}: ResourceViewProps<Data>) {
  if (resource.data !== undefined) {
    return children(resource.data);
  }
  if (resource.error) {
    return (
      <ErrorState
        error={resource.error}
        onRetry={resource.refresh}
        isRetrying={resource.isRefreshing}
      />
    );
  }
  return <Skeleton />;
}
