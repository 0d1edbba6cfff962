import type { Company } from '@job-scouting/contract/companies';
import type { ReactNode } from 'react';
import { CompanyLogo } from '@/components/ui/Avatars';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

/** A logo and a name, with room for a button at the right. */
export function CompanyLine({ company, children }: { company: Company; children?: ReactNode }) {
  return (
    <Row gap="md">
      <CompanyLogo company={company} size={40} />
      <Column grow>
        <Text variant="strong" numberOfLines={4}>
          {company.name}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
