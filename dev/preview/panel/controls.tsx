import {type ReactNode, useId} from 'react';

import {type Simulation, useSimulation} from '../simulation';

type SectionProps = {id?: string; title: string; children: ReactNode};

export function Section({id, title, children}: SectionProps) {
  return (
    <section id={id} aria-label={title} tabIndex={-1}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

type SettingProps<Name extends keyof Simulation> = {
  name: Name;
  label: string;
  options: [value: Simulation[Name], label: string][];
  onChange?: () => void;
};

/** A select that is bound to one field of the simulation. */
export function Setting<Name extends keyof Simulation>({
  name,
  label,
  options,
  onChange,
}: SettingProps<Name>) {
  const id = useId();
  const value = useSimulation(simulation => simulation[name]);

  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={String(value)}
        onChange={event => {
          const option = options[event.target.selectedIndex];
          useSimulation.setState({[name]: option?.[0]});
          onChange?.();
        }}
      >
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionLabel} value={String(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}
