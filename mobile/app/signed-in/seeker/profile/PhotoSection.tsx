import { PermissionStatus, useMediaLibraryPermissions } from 'expo-image-picker';
import { FormSection } from '@/components/form/Field';
import { SeekerPhoto } from '@/components/ui/Avatars';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { profileTexts } from '@/constants/texts/profile';
import { useRemovePhotoMutation, useUploadPhotoMutation } from '@/store/api/profile';
import { showToast } from '@/utils/toast';
import { uploadPickedImage } from '@/utils/uploadPickedImage';

export function PhotoSection({ photoUrl }: { photoUrl: string | null }) {
  const [uploadPhoto, upload] = useUploadPhotoMutation();
  const [removePhoto, removal] = useRemovePhotoMutation();
  const [permission] = useMediaLibraryPermissions();

  async function remove() {
    if (!(await removePhoto()).error) showToast('success', profileTexts.photoRemoved);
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
              onPress={() => uploadPickedImage(uploadPhoto, profileTexts.photoSaved)}
            />
          )}
          {photoUrl ? (
            <Button
              compact
              variant="link"
              label={profileTexts.removePhoto}
              busy={removal.isLoading}
              needsConnection
              onPress={remove}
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
    </FormSection>
  );
}
