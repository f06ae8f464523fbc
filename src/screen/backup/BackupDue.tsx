import { Panel } from '@/components/atom/Panel/Panel';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ExportFlow } from './ExportFlow';
import { useUnsaved } from './useUnsaved';

/** Draws nothing unless a backup is due, and then exports one in a tap. */
export function BackupDue() {
  const { text, due } = useUnsaved();
  if (!due) return null;
  return (
    <Panel>
      <Notice quiet tone="amber" text={text} />
      <ExportFlow shareOnly />
    </Panel>
  );
}
