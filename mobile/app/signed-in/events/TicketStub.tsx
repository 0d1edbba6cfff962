import type { Ticket } from '@job-scouting/contract/events';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { eventTexts } from '@/constants/texts/events';
import { RADIUS, SPACE } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';

/** Pinned where Book was, so that a second tap on Book presses nothing. */
export function TicketStub({ ticket }: { ticket: Ticket }) {
  return (
    <Row gap="md" style={useStyles().stub}>
      <Icon name="ticket" size={22} tone="success" />
      <Text variant="title" tone="success">
        {eventTexts.yourTicket(ticket.ticketCode)}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ tones: { success } }) => ({
  stub: {
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: success.ink,
    backgroundColor: success.fill,
  },
}));
