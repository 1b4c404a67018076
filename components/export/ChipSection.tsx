import type {ReactNode} from 'react';

import {Chip, ChipRow} from '../ui/Chip';
import {Section} from '../ui/SectionLabel';

type Props<Value> = {
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  /** Fields that belong to the selected chip. */
  children?: ReactNode;
};

export function ChipSection<Value extends string>({
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
  children,
}: Props<Value>) {
  return (
    <Section title={title}>
      <ChipRow label={title}>
        {values.map(value => (
          <Chip
            key={value}
            label={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </ChipRow>
      {children}
    </Section>
  );
}
