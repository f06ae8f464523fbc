import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { Notice } from '@/components/molecules/Notice/Notice';

interface Props<Value> {
  title: string;
  /** Null once it is answered. The answer can still be changed. */
  text: string | null;
  options: { value: Value; label: string }[];
  value: string | undefined;
  onChange: (value: Value) => void;
}

/** Something that the file cannot tell. */
export function Question<Value extends string>({ title, text, options, value, onChange }: Props<Value>) {
  return (
    <>
      <Notice text={text} tone="amber" />
      <ChipRow label={title} wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </>
  );
}
