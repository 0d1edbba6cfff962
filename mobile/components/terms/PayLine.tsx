import type { Terms } from '@job-scouting/contract/terms';
import { LineIcon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatPay, statesPay } from './formatPay';

export function PayLine({ terms, large }: { terms: Terms | null; large?: boolean }) {
  const stated = statesPay(terms);
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <LineIcon name="cash-outline" size={16} color={stated ? 'action' : 'secondary'} />
      <Text variant={large ? 'strong' : 'small'} color={stated ? 'heading' : 'secondary'}>
        {formatPay(terms)}
      </Text>
    </Row>
  );
}
