import { dialString } from '@job-scouting/contract/contacts';
import type { Seeker } from '@job-scouting/contract/profiles';
import { View } from 'react-native';
import { Callout } from '@/components/ui/Callout';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { contactTexts } from '@/constants/texts/contacts';
import { copyText } from '@/utils/clipboard';
import { openOutside } from '@/utils/openOutside';

const KINDS: Record<'email' | 'phone', { icon: IconName; link: (value: string) => string }> = {
  // Encoded, so that an address cannot add a subject or a second recipient.
  email: { icon: 'mail-outline', link: (email) => `mailto:${encodeURIComponent(email).replace('%40', '@')}` },
  phone: { icon: 'call-outline', link: (phone) => `tel:${dialString(phone)}` },
};

interface Props {
  seeker: Seeker;
  numberOfLines?: number;
}

/** A seeker's e-mail and phone, to tap or copy. Shows nothing until they are revealed. */
export function ContactRows({ seeker: { email, phone }, numberOfLines }: Props) {
  if (email === '' && !phone)
    return <Callout tone="neutral" icon="mail-outline" text={contactTexts.removed} />;
  return (
    <View>
      {email ? <Contact kind="email" value={email} numberOfLines={numberOfLines} /> : null}
      {phone ? <Contact kind="phone" value={phone} /> : null}
    </View>
  );
}

interface ContactProps extends Pick<Props, 'numberOfLines'> {
  kind: keyof typeof KINDS;
  value: string;
}

function Contact({ kind, value, numberOfLines }: ContactProps) {
  const { icon, link } = KINDS[kind];
  const texts = contactTexts[kind];
  return (
    <Row gap="md">
      <Icon name={icon} />
      <Touchable
        role="link"
        aria-label={texts.open(value)}
        style={{ flex: 1 }}
        onPress={() => openOutside(link(value))}
      >
        <Text variant="label" color="link" numberOfLines={numberOfLines}>
          {value}
        </Text>
      </Touchable>
      <IconButton icon="copy-outline" color="secondary" label={texts.copy} onPress={() => copyText(value)} />
    </Row>
  );
}
