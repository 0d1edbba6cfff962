import type { Seeker } from '@job-scouting/contract/profiles';
import type { Match } from '@job-scouting/contract/search';
import { StatusPill, Tag } from '@/components/ui/Badges';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { seekerTexts } from '@/constants/texts/seekers';
import { useLargeText } from '@/hooks/useLargeText';
import { useTheme } from '@/hooks/useTheme';

/** In letters: about what one line of a phone holds, and what a tag's frame and its tick take of it. */
const WIDTH = { line: 44, frame: 4, tick: 4 };

/** Every matching skill, then as many others as fill the line. */
function skillsToShow(skills: string[], matching: string[]): string[] {
  let used = matching.length * WIDTH.tick;
  return [...new Set([...matching, ...skills])].filter((skill, place) => {
    used += WIDTH.frame + skill.replace(/[^\0-\u2fff]/g, 'ww').length;
    return used <= WIDTH.line || place < Math.max(matching.length, 1);
  });
}

/** A line of skills and a line of the intro. What a search matched comes first, and is marked. */
export function SeekerMatch({ seeker, match }: { seeker: Seeker; match?: Match }) {
  const backgroundColor = useTheme().tones.success.fill;
  const lines = useLargeText() ? 3 : 1;
  const { skills: matching = [], line = [] } = match ?? {};
  const shown = skillsToShow(seeker.skills, matching);
  const more = seeker.skills.length - shown.length;
  const parts = line.length > 0 ? line : [{ text: seeker.intro.replace(/\s+/g, ' '), marked: false }];
  return (
    <>
      {shown.length > 0 && (
        <Row wrap gap="xs">
          {shown.map((skill) =>
            matching.includes(skill) ? (
              <StatusPill key={skill} label={skill} icon="checkmark" tone="success" />
            ) : (
              <Tag key={skill} label={skill} outlined />
            ),
          )}
          {more > 0 && <Text variant="caption">{seekerTexts.moreSkills(more)}</Text>}
        </Row>
      )}
      {seeker.intro !== '' && (
        <Text variant="small" numberOfLines={lines}>
          {parts.map(({ text, marked }, place) =>
            marked ? (
              <Text key={place} variant="label" tone="success" style={{ backgroundColor }}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      )}
    </>
  );
}
