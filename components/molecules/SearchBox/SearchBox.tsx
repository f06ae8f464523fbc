import { useEffect, useImperativeHandle, useLayoutEffect, useRef, useState, type ComponentRef } from 'react';
import { StyleSheet, View, type TextInput, type TextInputSubmitEditingEvent } from 'react-native';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Input, type InputProps } from '@/components/atom/Input/Input';
import { Icon } from '@/components/ui/Icon/Icon';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';

interface Props extends Partial<InputProps> {
  /** The last text reported. Setting it to '' empties the box. */
  value: string;
  onChangeText: (text: string) => void;
  /** Enter or a scan. The box empties itself, keeps focus and hands over what it held. */
  onSubmit?: (text: string, event: TextInputSubmitEditingEvent) => void;
}

/** Uncontrolled, because a keyboard scanner types faster than a controlled input renders. */
export function SearchBox({ value, onChangeText, label, placeholder, onSubmit, ref, ...rest }: Props) {
  const { t } = useTranslation();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const typed = useRef(value);
  const [timesEmptied, setTimesEmptied] = useState(0);
  const name = label ?? t('common.search');
  useImperativeHandle(ref, () => input.current as ComponentRef<typeof TextInput>, []);

  useEffect(() => {
    if (value !== '' || typed.current === '') return;
    typed.current = '';
    input.current?.clear();
  }, [value]);

  // A phone ignores a clear that is sent before the last key has rendered, and a scanner's Enter comes sooner.
  useLayoutEffect(() => {
    if (timesEmptied > 0) input.current?.clear();
  }, [timesEmptied]);

  function report(text: string) {
    typed.current = text;
    onChangeText(text);
  }

  function empty() {
    setTimesEmptied((times) => times + 1);
    report('');
  }

  return (
    <Input
      {...rest}
      ref={input}
      label={name}
      placeholder={placeholder ?? name}
      autoCapitalize="none"
      enterKeyHint="search"
      blurOnSubmit={!onSubmit}
      onChangeText={report}
      onSubmitEditing={(event) => {
        if (!onSubmit) return;
        onSubmit(event.nativeEvent.text.trim(), event);
        empty();
      }}
      before={
        <View style={styles.icon}>
          <Icon name="magnify" />
        </View>
      }
      after={
        value !== '' && <IconButton icon="close" tone="muted" label={t('common.clear')} onPress={empty} />
      }
    />
  );
}

const styles = StyleSheet.create({ icon: { paddingLeft: space.md } });
