import { useState } from 'react';
import { Filter } from '../../components/Filter';
import { Heading } from '../../components/Heading';
import { ReportList } from './ReportList';

export function Reports() {
  const [resolved, setResolved] = useState(false);
  return (
    <>
      <Heading
        title="Reports"
        about="Act if you must, then resolve. You see the reported item alone: the rest of a chat stays private."
      />
      <div className="tools">
        <Filter
          label="Status"
          choices={{ Open: false, Resolved: true }}
          value={resolved}
          onChange={setResolved}
        />
      </div>
      <ReportList
        query={{ resolved }}
        empty={{
          icon: 'flag-outline',
          title: resolved ? 'No resolved reports' : 'No open reports',
          hint: 'People report a company, a seeker, a scout, an event or a message from the app.',
        }}
      />
    </>
  );
}
