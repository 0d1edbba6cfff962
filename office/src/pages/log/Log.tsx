import { Heading } from '../../components/Heading';
import { LogTable } from './LogTable';

export function Log() {
  return (
    <>
      <Heading title="Log" about="Everything that operators have done, newest first. Nobody can change it." />
      <LogTable
        query={{}}
        empty={{
          icon: 'receipt-outline',
          title: 'Nothing yet',
          hint: 'Each action in the back office appears here.',
        }}
      />
    </>
  );
}
