import type { CompanySummary } from '@job-scouting/contract/companies';
import type { ReactNode } from 'react';
import { CompanyLogo } from '@/components/ui/Avatars';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useLargeText';

interface Props {
  note?: string;
  /** A button at the right. */
  children?: ReactNode;
}

export function PictureLine({
  picture,
  title,
  note,
  children,
}: Props & { picture: ReactNode; title: string }) {
  const largeText = useLargeText();
  const Line = largeText ? Column : Row;
  return (
    <Line gap="md">
      {!largeText && picture}
      <Column grow={!largeText} style={{ gap: 0 }}>
        <Text variant="strong" numberOfLines={4}>
          {title}
        </Text>
        {note ? <Text variant="small">{note}</Text> : null}
      </Column>
      {children}
    </Line>
  );
}

export function CompanyLine({ company, ...line }: Props & { company: CompanySummary }) {
  return <PictureLine picture={<CompanyLogo company={company} size={40} />} title={company.name} {...line} />;
}
