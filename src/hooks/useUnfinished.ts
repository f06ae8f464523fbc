import { useMemo } from 'react';
import type { z } from 'zod';
import { i18n } from '@/lib/i18n';
import type { Unfinished, UnfinishedKind } from '@/src/service/unfinished';
import { toast } from '@/src/store/toast';
import { useFirstAnswer, useRepository } from './data';

/**
 * Keeps a long form across a restart and a visit to the till. `kept` is a read of what the form starts from: null if
 * nothing was left that fits the schema. Call `keep` with every change, and with null to give the document up.
 */
export function useUnfinished<Document extends Unfinished>(
  kind: UnfinishedKind,
  schema: z.ZodType<Document>,
) {
  const repository = useRepository();
  const { data: stored, error, refetch } = useFirstAnswer('loadUnfinished', kind);
  const data = useMemo(() => stored && (schema.safeParse(stored).data ?? null), [schema, stored]);
  return {
    kept: { data, error, refetch },
    keep: (document: Document | null) =>
      void repository.keepUnfinished(kind, document).catch(() => toast(i18n.t('common.notKept'))),
  };
}
