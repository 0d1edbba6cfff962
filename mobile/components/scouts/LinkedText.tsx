import { Link } from '@react-navigation/native';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { splitAtLinks } from '@/utils/links';

/** Someone's text, whose links open in the in-app browser. */
export function LinkedText({ children }: { children: string }) {
  const style = { color: useTheme().link, textDecorationLine: 'underline' } as const;
  return (
    <Text selectable>
      {splitAtLinks(children).map(({ text, url }, index) =>
        url ? (
          <Link key={index} screen="Browser" params={{ url }} href={url} style={style}>
            {text}
          </Link>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
