import type { ReactNode } from 'react';
import { Spinner } from '@/components/atom/Spinner/Spinner';
import { Empty } from '@/components/molecules/Empty/Empty';
import { LoadFailed } from '@/components/molecules/LoadFailed/LoadFailed';
import { useTranslation } from '@/lib/i18n';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: NonNullable<Data>) => ReactNode;
}

export function Loaded<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  const { t } = useTranslation();
  if (data === null) return <Empty title={t('kit.notFound')} />;
  if (data !== undefined) return children(data);
  return error ? <LoadFailed onRetry={refetch} /> : <Spinner />;
}
