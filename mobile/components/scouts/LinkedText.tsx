import { useLinkProps } from '@react-navigation/native';
import { Text } from '@/components/ui/Text';
import { splitAtLinks } from '@/utils/links';

/** Someone's text, whose links open in the in-app browser. */
export function LinkedText({ children }: { children: string }) {
  return (
    <Text selectable>
      {splitAtLinks(children).map(({ text, url }, index) =>
        url ? <Link key={index} text={text} url={url} /> : text,
      )}
    </Text>
  );
}

function Link({ text, url }: { text: string; url: string }) {
  const link = useLinkProps({ screen: 'Browser', params: { url }, href: url });
  return (
    <Text {...link} color="link" style={{ textDecorationLine: 'underline' }}>
      {text}
    </Text>
  );
}
