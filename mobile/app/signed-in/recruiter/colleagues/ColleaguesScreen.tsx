import type { Member } from '@job-scouting/contract/accounts';
import { byId, PagedList } from '@/components/data/PagedList';
import { SignatureRow } from '@/components/scouts/SignatureRow';
import { Button } from '@/components/ui/Button';
import { ListHeading } from '@/components/ui/Headings';
import { Callout } from '@/components/ui/Callout';
import { ActionBar } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colleagueTexts as texts } from '@/constants/texts/colleagues';
import { useCreateInviteMutation, useMembersInfiniteQuery } from '@/store/api/colleagues';
import { copyText } from '@/utils/clipboard';
import { formatDateTime } from '@/utils/dates';
import { ColleagueRow } from './ColleagueRow';

const renderMember = (member: Member) => <ColleagueRow member={member} />;

/** Easier to read out. The server ignores the hyphens. */
const inFours = (code: string) => code.replace(/.{4}(?=.)/g, '$&-');

export default function ColleaguesScreen() {
  const [createInvite, { data: invite, isLoading, reset }] = useCreateInviteMutation();
  return (
    <>
      <PagedList
        query={useMembersInfiniteQuery()}
        renderItem={renderMember}
        keyOf={byId}
        empty={{ icon: 'people-outline', ...texts.none }}
        header={
          <>
            <ListHeading title={texts.title} subtitle={texts.subtitle} />
            <SignatureRow />
          </>
        }
      />
      <ActionBar>
        <Button
          label={texts.invite}
          icon="person-add"
          busy={isLoading}
          needsConnection
          onPress={() => void createInvite()}
        />
      </ActionBar>
      {invite && (
        <Sheet
          visible
          title={texts.inviteTitle}
          onClose={reset}
          footer={
            <Button label={texts.copy} icon="copy-outline" onPress={() => void copyText(invite.invite)} />
          }
        >
          <Text variant="figure" centered selectable testID="invite-code">
            {inFours(invite.invite)}
          </Text>
          <Text>{texts.inviteHow}</Text>
          <Callout text={texts.inviteWarning(formatDateTime(invite.expiresAt))} />
        </Sheet>
      )}
    </>
  );
}
