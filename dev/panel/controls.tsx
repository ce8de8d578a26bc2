import type { ReactNode } from 'react';

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** One button per entry of `actions`, labelled with its key. */
export function ButtonRow({ actions }: { actions: Record<string, () => void> }): ReactNode {
  return (
    <div className="button-row">
      {Object.entries(actions).map(([label, action]) => (
        <button key={label} className="button" onClick={() => action()}>
          {label}
        </button>
      ))}
    </div>
  );
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function CheckboxField({ label, value, onChange }: FieldProps<boolean>): ReactNode {
  return (
    <label className="field">
      {label}
      <input type="checkbox" checked={value} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}

export function SelectField<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: FieldProps<Value> & { optionLabels: Record<Value, string> }): ReactNode {
  return (
    <label className="field">
      {label}
      <select
        className="input"
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
