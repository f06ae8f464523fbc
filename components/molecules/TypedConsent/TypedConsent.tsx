import { Field } from '@/components/molecules/Field/Field';
import { useTranslation } from '@/lib/i18n';
import { fold } from '@/src/rules/text';

/** Asks for a word before something that cannot be taken back. Case and accents do not matter. */
export function TypedConsent({ word, onChange }: { word: string; onChange: (given: boolean) => void }) {
  const { t } = useTranslation();
  return (
    <Field
      label={t('kit.typeWord', { word })}
      autoCapitalize="characters"
      onChangeText={(text) => onChange(fold(text.trim()) === fold(word))}
    />
  );
}
