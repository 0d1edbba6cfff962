import { Empty } from '../../components/Empty';
import { Heading } from '../../components/Heading';
import { LookUp } from './LookUp';

export function Seekers() {
  return (
    <>
      <Heading title="Seekers" about="You see a profile’s public fields, and never a name or a contact." />
      <LookUp />
      <Empty
        icon="lock-closed-outline"
        title="There is no list of seekers"
        hint="Type the eight-character code from a report, an appeal or a company’s complaint."
      />
    </>
  );
}
