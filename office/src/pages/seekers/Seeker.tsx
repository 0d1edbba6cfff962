import type { SeekerFile } from '@job-scouting/contract/moderation/subjects';
import { useLabelOf } from '../../api/catalog';
import { seekersApi } from '../../api/seekers';
import { Facts } from '../../components/Facts';
import { Heading } from '../../components/Heading';
import { QueryView } from '../../components/QueryView';
import { Status } from '../../components/Status';
import { Written } from '../../components/Written';
import { History } from '../log/History';
import { LookUp } from './LookUp';
import { Photo, SeekerButtons } from './SeekerParts';

export function Seeker({ id: code }: { id: string }) {
  const query = seekersApi.useSeekerQuery(code);
  const labelOf = useLabelOf();
  return (
    <>
      <LookUp code={code} />
      <QueryView
        query={query}
        missing={{
          icon: 'person-outline',
          title: 'No seeker has this code',
          hint: 'Check it for a typing mistake. A purged account’s code is gone too.',
        }}
      >
        {(seeker) => (
          <>
            <Heading
              title={seeker.publicCode}
              status={<SeekerStatus seeker={seeker} />}
              about="The name and contacts stay private."
            >
              <SeekerButtons seeker={seeker} />
            </Heading>
            <Facts
              facts={{
                Photo: seeker.hasPhoto ? <Photo publicCode={seeker.publicCode} /> : 'None',
                'Job types': seeker.jobTypes.map((id) => labelOf('jobTypes', id)).join(', '),
                Areas: seeker.areas.map((id) => labelOf('areas', id)).join(', '),
                'Graduation year': seeker.gradYear,
                'School or last employer': seeker.schoolOrEmployer,
                Skills: seeker.skills.join(', '),
                Introduction: seeker.intro && <Written text={seeker.intro} />,
              }}
            />
            <History of={{ publicCode: seeker.publicCode }} />
          </>
        )}
      </QueryView>
    </>
  );
}

function SeekerStatus({ seeker: { suspended, deletionRequested, visible } }: { seeker: SeekerFile }) {
  if (suspended) return <Status tint="red">Suspended</Status>;
  if (deletionRequested) return <Status tint="amber">Deletion requested</Status>;
  return visible ? <Status tint="green">Visible</Status> : <Status tint="grey">Hidden</Status>;
}
