import { PermissionStatus, useMediaLibraryPermissions } from 'expo-image-picker';
import { useWatch } from 'react-hook-form';
import { FormSection } from '@/components/form/Field';
import { SwitchField } from '@/components/form/SwitchField';
import { SeekerPhoto } from '@/components/ui/Avatars';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { profileTexts } from '@/constants/texts/profile';
import { useHideProfileMutation } from '@/store/api/hiding';
import { useRemovePhotoMutation, useUploadPhotoMutation } from '@/store/api/profile';
import { discardFile } from '@/utils/discardFile';
import { pickImage } from '@/utils/pickImage';
import { showToast } from '@/utils/toast';
import type { ProfileControl } from './profileForm';

export function PhotoSection({ control, photoUrl }: { control: ProfileControl; photoUrl: string | null }) {
  const [uploadPhoto, upload] = useUploadPhotoMutation();
  const [removePhoto] = useRemovePhotoMutation();
  const [hideProfile] = useHideProfileMutation();
  const [permission] = useMediaLibraryPermissions();
  const photoAfterAccept = useWatch({ control, name: 'photoAfterAccept' });

  async function choosePhoto() {
    const file = await pickImage();
    if (!file) return;
    // A photo is saved at once, so a switch that is on but not yet saved must get there first.
    const maySend = !photoAfterAccept || !(await hideProfile({ photoAfterAccept })).error;
    if (maySend && !(await uploadPhoto(file)).error) showToast('success', profileTexts.photoSaved);
    discardFile(file);
  }

  return (
    <FormSection title={profileTexts.photo}>
      <Row gap="lg">
        <SeekerPhoto photoUrl={photoUrl} size={88} />
        <Column gap="xs" grow>
          {permission?.status === PermissionStatus.DENIED ? (
            <Text variant="small">{profileTexts.photosDenied}</Text>
          ) : (
            <Button
              compact
              variant="secondary"
              label={photoUrl ? profileTexts.changePhoto : profileTexts.addPhoto}
              busy={upload.isLoading}
              needsConnection
              onPress={choosePhoto}
            />
          )}
          {photoUrl ? (
            <ConfirmButton
              compact
              variant="link"
              label={profileTexts.removePhoto}
              texts={profileTexts.removingPhoto}
              act={removePhoto}
            />
          ) : null}
        </Column>
      </Row>
      <Column gap="xs">
        <Text variant="small" color="body">
          {profileTexts.photoGuidance}
        </Text>
        <Text variant="caption">{profileTexts.photoNote}</Text>
      </Column>
      <SwitchField control={control} name="photoAfterAccept" label={profileTexts.photoAfterAccept} />
    </FormSection>
  );
}
