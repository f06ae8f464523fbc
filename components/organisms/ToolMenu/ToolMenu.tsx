import { useState } from 'react';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import type { IconName } from '@/components/ui/Icon/Icon';

interface Props {
  title: string;
  tools: [icon: IconName, title: string, hint: string, start: () => void][];
}

/** A tab's less common actions, behind a ⋮ in its header. */
export function ToolMenu({ title, tools }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="dots-vertical" label={title} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <Panel flush>
          {tools.map(([icon, name, hint, start]) => (
            <ListRow
              key={name}
              icon={icon}
              title={name}
              subtitle={hint}
              onPress={() => {
                setOpen(false);
                start();
              }}
            />
          ))}
        </Panel>
      </Sheet>
    </>
  );
}
