import { useState } from 'react';

const SHOWN_LINES = 6;
const SHOWN_LENGTH = 400;

/** What someone wrote, with its line breaks. A long text starts folded, so that no row outgrows the window. */
export function Written({ text }: { text: string }) {
  const [unfolded, setUnfolded] = useState(false);
  const start = [...text.split('\n').slice(0, SHOWN_LINES).join('\n')].slice(0, SHOWN_LENGTH).join('');
  const isLong = start !== text;
  return (
    <p className="written">
      {isLong && !unfolded ? `${start}… ` : `${text} `}
      {isLong && (
        <button
          type="button"
          className="link"
          aria-expanded={unfolded}
          onClick={() => setUnfolded(!unfolded)}
        >
          {unfolded ? 'Show less' : 'Show all'}
        </button>
      )}
    </p>
  );
}
