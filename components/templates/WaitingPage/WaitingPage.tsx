import type { ComponentProps } from 'react';
import { Loaded } from '@/components/templates/Loaded/Loaded';
import { Page } from '@/components/templates/Page/Page';

interface Props {
  title: string;
  onBack: () => void;
  query: ComponentProps<typeof Loaded>['query'];
}

/** Stands in for a page whose record is on its way, could not be read, or is gone. */
export function WaitingPage({ query, ...page }: Props) {
  return (
    <Page {...page}>
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}
