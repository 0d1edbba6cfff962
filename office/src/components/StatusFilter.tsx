import { setFilter, useAddress } from '../address';

/** Each status by its name, with its part of the list's query. The first is the default. */
type Statuses<Query = unknown> = Record<string, Query>;

export function useStatus<Query>(statuses: Statuses<Query>) {
  const { filters } = useAddress();
  const entries = Object.entries(statuses);
  const [name, query] = entries.find(([each]) => each === filters.status) ?? entries[0]!;
  return { name, query };
}

export function StatusFilter({ statuses }: { statuses: Statuses }) {
  const chosen = useStatus(statuses);
  return (
    <div className="filter" role="group" aria-label="Status">
      {Object.keys(statuses).map((name) => (
        <button
          key={name}
          className="button"
          aria-pressed={name === chosen.name}
          onClick={() => setFilter('status', name)}
        >
          {name}
        </button>
      ))}
    </div>
  );
}
