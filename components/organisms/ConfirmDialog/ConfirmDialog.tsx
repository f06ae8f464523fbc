import type { ReactNode } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmDialog(props: Props) {
  const { visible, title, message, confirmLabel, cancelLabel, onConfirm, onCancel, danger, busy, disabled } =
    props;
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={title} onClose={onCancel}>
      {message ? <Text tone="muted">{message}</Text> : null}
      {props.children}
      <Notice text={props.error} />
      <Button
        label={confirmLabel}
        kind={danger ? 'danger' : 'primary'}
        busy={busy}
        disabled={disabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} kind="secondary" onPress={onCancel} />
    </Sheet>
  );
}
