import type { FavoriteAnswer } from '@job-scouting/contract/favorite-answers';
import type { FavoritedBy } from '@job-scouting/contract/favorites';
import { LIMITS } from '@job-scouting/contract/limits';
import { useNavigation } from '@react-navigation/native';
import { CompanyFacts } from '@/components/companies/CompanyFacts';
import { CompanyMenu } from '@/components/companies/CompanyMenu';
import { AnswerButtons } from '@/components/favorites/AnswerButtons';
import { ScoutStatusLine } from '@/components/scouts/ScoutStatusPill';
import { PayLine } from '@/components/terms/PayLine';
import { CompanyLogo } from '@/components/ui/Avatars';
import { Card, CardLink } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { pauseTaps } from '@/components/ui/TapShield';
import { Text } from '@/components/ui/Text';
import { myAreaTexts as texts } from '@/constants/texts/myArea';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { useAnswerFavoriteMutation } from '@/store/api/favorites';
import { formatAgo, formatDateTime } from '@/utils/dates';
import { Lead } from './Lead';

interface Props {
  favorite: FavoritedBy;
  isNew: boolean;
  /** Shows an answer before the server has it. */
  onEdit: (companyId: string, values: { answer: FavoriteAnswer }) => void;
}

/** A company that favorited the seeker. Once it is put away, only its name and Undo are left. */
export function FavoritedByCard({ favorite, isNew, onEdit }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [send, { isLoading }] = useAnswerFavoriteMutation();
  const { company, createdAt, answer, hidden } = favorite;
  const isOpen = answer !== 'dismissed';

  async function give(next: FavoriteAnswer) {
    pauseTaps();
    onEdit(company.id, { answer: next });
    if ((await send({ companyId: company.id, answer: next })).error) onEdit(company.id, { answer });
  }
  return (
    <Card
      testID={`favorited-by-${company.id}`}
      edge={isNew && isOpen ? 'action' : undefined}
      onPress={() => navigation.navigate('Company', { id: company.id })}
      corner={<CompanyMenu company={company} />}
      footer={
        <Column gap="md">
          <AnswerButtons
            company={company.name}
            answer={answer}
            hidden={hidden}
            disabled={isLoading}
            onAnswer={give}
          />
          {isOpen && <Leads favorite={favorite} />}
        </Column>
      }
    >
      <Row gap="md" style={styles.besideCorner}>
        <CompanyLogo company={company} size={isOpen ? 48 : 36} />
        <Column gap="xs" grow>
          <Text variant={isOpen ? 'title' : 'strong'} numberOfLines={2}>
            {company.name}
          </Text>
          {isOpen && (
            <Row wrap gap="xs">
              <Text variant="caption">{`${texts.favorited} · ${formatAgo(createdAt)}`}</Text>
              {isNew && (
                <Text variant="badge" color="action">
                  {texts.isNew}
                </Text>
              )}
            </Row>
          )}
        </Column>
      </Row>
      {isOpen && (
        <>
          <CompanyFacts company={company} />
          <Positions favorite={favorite} />
        </>
      )}
    </Card>
  );
}

function Positions({ favorite: { positions } }: Pick<Props, 'favorite'>) {
  const styles = useStyles();
  if (positions.length === 0) return null;
  return (
    <Column style={styles.positions}>
      <Text variant="badge" color="secondary">
        {texts.hiringFor}
      </Text>
      {positions.map(({ id, title, terms }) => (
        <Column key={id} gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <PayLine terms={terms} />
        </Column>
      ))}
      {positions.length === LIMITS.positionsOnACard && <CardLink label={texts.allPositions} />}
    </Column>
  );
}

/** Where a favorite leads: the company's scout and its next event. */
function Leads({ favorite: { scout, nextEvent } }: Pick<Props, 'favorite'>) {
  const navigation = useNavigation();
  return (
    <>
      {scout && (
        <Lead
          icon="paper-plane"
          title={scout.position ? `${texts.scout}: ${scout.position}` : texts.scout}
          onPress={() => navigation.navigate('Scout', { id: scout.id })}
        >
          <ScoutStatusLine scout={scout} />
        </Lead>
      )}
      {nextEvent && (
        <Lead
          icon="calendar"
          title={`${texts.nextEvent}: ${nextEvent.title}`}
          onPress={() => navigation.navigate('Event', { id: nextEvent.id })}
        >
          <Text variant="caption">{formatDateTime(nextEvent.startsAt)}</Text>
        </Lead>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  besideCorner: { paddingRight: TARGET },
  positions: { padding: SPACE.md, borderRadius: RADIUS.md, backgroundColor: colors.subtle },
}));
