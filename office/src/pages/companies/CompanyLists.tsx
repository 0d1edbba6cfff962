import type { ModeratedEvent } from '@job-scouting/contract/moderation/subjects';
import { companiesApi } from '../../api/companies';
import { eventsApi } from '../../api/events';
import { PagedTable } from '../../components/PagedTable';
import { Status } from '../../components/Status';
import { Time } from '../../components/Time';
import { Written } from '../../components/Written';
import { shortId } from '../../short-id';
import { CancelEventButton, isCancellable } from './CompanyButtons';

export function RecruiterTable({ id }: { id: string }) {
  const list = companiesApi.useRecruitersInfiniteQuery(id);
  return (
    <PagedTable
      list={list}
      keyOf={(recruiter) => recruiter.id}
      empty="Its last recruiter has left."
      columns={{
        Account: (recruiter) => <code title={recruiter.id}>{shortId(recruiter.id)}</code>,
        Joined: ({ joinedAt }) => <Time at={joinedAt} />,
        Status: ({ deletionRequestedAt }) =>
          deletionRequestedAt ? (
            <Status tint="amber">Deletion requested</Status>
          ) : (
            <Status tint="green">Member</Status>
          ),
      }}
    />
  );
}

function EventStatus({ event }: { event: ModeratedEvent }) {
  if (isCancellable(event)) return <Status tint="green">Published</Status>;
  return <Status tint="grey">{event.status === 'cancelled' ? 'Cancelled' : 'Ended'}</Status>;
}

export function EventTable({ id }: { id: string }) {
  const list = eventsApi.useEventsInfiniteQuery(id);
  return (
    <PagedTable
      list={list}
      keyOf={(event) => event.id}
      empty="It has published no event."
      columns={{
        Event: ({ title, description, place, onlineUrl }) => (
          <>
            <strong>{title}</strong>
            <small className="clipped">{place ?? onlineUrl}</small>
            <Written text={description} />
          </>
        ),
        Starts: ({ startsAt }) => <Time at={startsAt} />,
        Booked: ({ bookedCount }) => bookedCount,
        Status: (event) => <EventStatus event={event} />,
        Action: (event) => <CancelEventButton event={event} />,
      }}
    />
  );
}
