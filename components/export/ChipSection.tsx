import type {ReactNode} from 'react';

import {ChipRow, type ChipRowProps} from '../ui/ChipRow';
import {Section} from '../ui/SectionLabel';

type Props<Value> = Omit<ChipRowProps<Value>, 'label'> & {
  title: string;
  /** Fields that belong to the selected chip. */
  children?: ReactNode;
};

export function ChipSection<Value extends string>({
  title,
  children,
  ...choice
}: Props<Value>) {
  return (
    <Section title={title}>
      <ChipRow {...choice} label={title} />
      {children}
    </Section>
  );
}
