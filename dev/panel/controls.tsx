import type { ReactNode } from 'react';

import type { FakeServices } from '../createFakeServices';

/** The panel renders again twice a second, so controls read the stand-ins directly. */
export interface ControlsProps {
  services: FakeServices;
}

export function Group(props: {
  children: ReactNode;
  title: string;
}): ReactNode {
  return (
    <fieldset>
      <legend>{props.title}</legend>
      {props.children}
    </fieldset>
  );
}

export function Action(props: {
  label: string;
  onClick: () => unknown;
}): ReactNode {
  return (
    <button onClick={() => props.onClick()} type="button">
      {props.label}
    </button>
  );
}

export function Checkbox(props: {
  checked: boolean;
  label: string;
  onChange: (checked: boolean) => void;
}): ReactNode {
  return (
    <label>
      <input
        checked={props.checked}
        onChange={(event) => props.onChange(event.target.checked)}
        type="checkbox"
      />
      {props.label}
    </label>
  );
}

export function Select<Value extends string>(props: {
  label: string;
  onChange: (value: Value) => void;
  options: readonly Value[];
  value: Value;
}): ReactNode {
  return (
    <label>
      {props.label}
      <select
        onChange={(event) => props.onChange(event.target.value as Value)}
        value={props.value}
      >
        {props.options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
