import { REQUIRED } from '@job-scouting/contract/fields';
import { profileInput, type Profile } from '@job-scouting/contract/profiles';
import type { Scout } from '@job-scouting/contract/scouts';
import { Missing } from '@/components/data/QueryView';
import { TextField } from '@/components/form/TextField';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Callout } from '@/components/ui/Callout';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { scoutTexts } from '@/constants/texts/scouts';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useProfileQuery, useSaveProfileMutation } from '@/store/api/profile';
import { useMoveScoutMutation } from '@/store/api/scouts';
import { isApiError } from '@/utils/apiError';

const sharedIdentity = profileInput.pick({ phone: true }).extend({
  fullName: profileInput.shape.fullName.refine(Boolean, REQUIRED),
  email: profileInput.shape.email.refine(Boolean, REQUIRED),
});

const FIELDS = [
  {
    name: 'fullName',
    icon: 'person',
    input: { label: scoutTexts.fullName, autoComplete: 'name', autoCapitalize: 'words' },
  },
  {
    name: 'email',
    icon: 'mail',
    input: { label: scoutTexts.email, autoComplete: 'email', inputMode: 'email' },
  },
  {
    name: 'phone',
    icon: 'call',
    input: { label: scoutTexts.optionalPhone, autoComplete: 'tel', inputMode: 'tel' },
  },
] as const;

interface Props {
  scout: Scout;
  onClose: () => void;
}

/** Shows exactly what accepting reveals, and to whom. */
export function AcceptSheet({ scout, onClose }: Props) {
  // A cached profile could show an address that was since changed on another device.
  const query = useProfileQuery(undefined, { refetchOnMountOrArgChange: true });
  if (query.data)
    return <Confirmation scout={scout} profile={query.data} stale={query.isFetching} onClose={onClose} />;
  return (
    <Sheet visible title={scoutTexts.acceptTitle} onClose={onClose}>
      <Missing query={query} />
    </Sheet>
  );
}

function Confirmation({ scout, profile, stale, onClose }: Props & { profile: Profile; stale: boolean }) {
  const [saveProfile, { error: saveError }] = useSaveProfileMutation();
  const [moveScout] = useMoveScoutMutation();
  const form = useSchemaForm(sharedIdentity, { fullName: '', email: '', phone: '' }, { draft: 'identity' });
  const known = FIELDS.filter(({ name }) => profile[name]);
  const missing = FIELDS.filter(({ name }) => !profile[name]);
  // A name that is added now can turn out to stand in the public text already.
  const findings = isApiError(saveError) ? saveError.findings : undefined;

  const submit = form.submit(
    async (identity) => {
      if (missing.some(({ name }) => identity[name])) {
        await saveProfile({ ...profile, ...identity, acknowledged: !!findings }).unwrap();
      }
      await moveScout({ id: scout.id, move: 'accept' }).unwrap();
    },
    { toast: scoutTexts.accepted, leave: onClose },
  );
  function accept() {
    for (const { name } of known) form.setValue(name, profile[name]);
    void submit();
  }

  return (
    <ConfirmSheet
      visible
      title={scoutTexts.acceptTitle}
      text={scoutTexts.acceptText(scout.company.name)}
      onClose={onClose}
      confirm={{
        label: findings ? scoutTexts.acceptAnyway : scoutTexts.acceptConfirm,
        icon: 'lock-open',
        busy: stale || form.saving,
        needsConnection: true,
        onPress: accept,
      }}
    >
      {known.length > 0 && (
        <SettingsGroup>
          {known.map(({ name, icon }) => (
            <SettingsRow key={name} icon={icon} title={profile[name] ?? ''} />
          ))}
        </SettingsGroup>
      )}
      {missing.map(({ name, input }) => (
        <TextField key={name} control={form.control} name={name} {...input} />
      ))}
      {missing.length > 0 && <Text variant="caption">{scoutTexts.acceptMissing}</Text>}
      {findings ? (
        <Callout
          tone="warning"
          icon="warning"
          text={scoutTexts.nameInProfile(findings.map(({ text }) => `“${text}”`).join(', '))}
        />
      ) : (
        <Callout text={scoutTexts.acceptScope} />
      )}
    </ConfirmSheet>
  );
}
