interface Props<Value> {
  label: string;
  choices: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Filter<Value>({ label, choices, value, onChange }: Props<Value>) {
  return (
    <div className="filter" role="group" aria-label={label}>
      {Object.entries(choices).map(([name, choice]) => (
        <button
          key={name}
          className="button"
          aria-pressed={choice === value}
          onClick={() => onChange(choice)}
        >
          {name}
        </button>
      ))}
    </div>
  );
}
