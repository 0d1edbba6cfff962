import type { ReportInput } from '@job-scouting/contract/reports';
import { useState } from 'react';
import { ReportSheet } from '@/components/ReportSheet';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { reportTexts } from '@/constants/texts/reports';

type Props = Pick<ReportInput, 'target' | 'targetId'> & Pick<ButtonProps, 'variant'>;

export function ReportButton({ variant = 'link', ...subject }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant={variant}
        icon="flag-outline"
        label={reportTexts.titles[subject.target]}
        onPress={() => setOpen(true)}
      />
      <ReportSheet visible={open} {...subject} onClose={() => setOpen(false)} />
    </>
  );
}
