import type { NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { JobNotices } from '../features/notices/JobNotices';

interface RootLayoutProps {
  state: NavigationState;
  children: ReactNode;
}

function getOpenJobId({ routes, index }: NavigationState): string | undefined {
  const { params } = routes[index];
  return params && 'jobId' in params ? String(params.jobId) : undefined;
}

/** Holds what navigates from outside any screen. */
export function renderRootLayout({
  state,
  children,
}: RootLayoutProps): ReactElement {
  return (
    <>
      {children}
      <JobNotices openJobId={getOpenJobId(state)} />
    </>
  );
}
