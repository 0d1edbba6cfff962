import type { CompanySummary } from '@job-scouting/contract/companies';
import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { SERVER_URL } from '@/constants/server';
import { RADIUS } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import { bearer } from '@/utils/http';
import { IconDisc } from './Icon';
import { Text } from './Text';

export function initialsOf(name: string): string {
  const words = name
    .trim()
    .split(/\s+(?:[&+/|·–-]\s+)?/)
    .slice(0, 2);
  return words
    .map((word) => [...graphemeSegments(word)][0]?.segment ?? '')
    .join('')
    .toUpperCase();
}

/** Lies over its placeholder, which shows through until it loads and if it fails. */
function Picture({ url, token, ...props }: ImageProps & { url: string; token?: string }) {
  // A new source object would be fetched again.
  const source = useMemo(
    () => ({ uri: new URL(url, SERVER_URL).href, ...(token && { headers: bearer(token) }) }),
    [url, token],
  );
  return <Image source={source} recyclingKey={url} alt="" style={StyleSheet.absoluteFill} {...props} />;
}

export function CompanyLogo({
  company,
  size = 48,
}: {
  company: Pick<CompanySummary, 'name' | 'logoUrl'>;
  size?: number;
}) {
  const styles = useStyles();
  const { logoUrl } = company;
  const [oblongUrl, setOblongUrl] = useState<string>();
  return (
    <View aria-hidden style={[styles.logo, { width: size, height: size }]}>
      <Text
        variant="title"
        tone="info"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {initialsOf(company.name)}
      </Text>
      {logoUrl ? (
        <Picture
          url={logoUrl}
          contentFit="contain"
          onLoad={({ source }) => source.width !== source.height && setOblongUrl(logoUrl)}
          style={[StyleSheet.absoluteFill, oblongUrl === logoUrl && styles.paper]}
        />
      ) : null}
    </View>
  );
}

const SMALL_PHOTO_POINTS = 64;

function smallSizeOf(photoUrl: string): string {
  const url = new URL(photoUrl, SERVER_URL);
  url.searchParams.set('size', 'small');
  return url.href;
}

/** A seeker's photo is guarded like their card, so it needs the token and never reaches the disk. */
export function SeekerPhoto({ photoUrl, size = 56 }: { photoUrl: string | null | undefined; size?: number }) {
  const styles = useStyles();
  const token = useAppSelector((state) => state.session?.token);
  return (
    <View aria-hidden style={[styles.photo, { width: size, height: size }]}>
      <IconDisc name="person" size={size} />
      {photoUrl && token ? (
        <Picture
          url={size > SMALL_PHOTO_POINTS ? photoUrl : smallSizeOf(photoUrl)}
          token={token}
          cachePolicy="memory"
        />
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  logo: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: colors.tones.info.fill,
  },
  /** Hides the initials around an oblong logo, which is drawn for white. Behind a square one it would fray the corners. */
  paper: { backgroundColor: colors.onBrand },
  photo: { overflow: 'hidden', borderRadius: RADIUS.round },
}));
