import type { Week } from '@job-scouting/contract/moderation/figures';
import { format, parseISO } from 'date-fns';

interface Props {
  title: string;
  about: string;
  weeks: Week[];
  of: Exclude<keyof Week, 'firstDay'>;
}

/** A list of weeks and their counts, drawn as columns. */
export function WeekChart({ title, about, weeks, of }: Props) {
  const highest = Math.max(1, ...weeks.map((week) => week[of]));
  return (
    <figure className="card chart">
      <figcaption>
        <strong>{title}</strong> <small>{about}</small>
      </figcaption>
      <ol>
        {weeks.map((week) => (
          <li key={week.firstDay}>
            <time dateTime={week.firstDay}>
              {week === weeks.at(-1) ? 'So far' : format(parseISO(week.firstDay), 'd MMM')}
            </time>
            <span className="column" style={{ height: `${(week[of] / highest) * 5}rem` }} />
            <data value={week[of]}>{week[of].toLocaleString()}</data>
          </li>
        ))}
      </ol>
    </figure>
  );
}
