/**
 * @file A dialog that edits or deletes `profile`, or adds a profile if it is null.
 */

import {useTranslation} from 'react-i18next';
import useDisclosure from '../../hooks/useDisclosure';
import useProfileForm from '../../hooks/useProfileForm';
import useSubmit from '../../hooks/useSubmit';
import {useProfiles} from '../../providers/ProfilesProvider';
import {COLORS} from '../../utils/constants';
import FormModal from '../FormModal';
import TextButton from '../TextButton';
import ProfileFields from './ProfileFields';

const ProfileFormModal = ({profile = null, onClose}) => {
    const {t} = useTranslation();
    const {deleteProfile} = useProfiles();
    const form = useProfileForm(profile, onClose);
    const confirmation = useDisclosure();

    const deletion = useSubmit(async () => {
        await deleteProfile(profile.id);
        onClose();
    });

    const deletePrompt = confirmation.isOpen && {
        message: t('profile.deleteMessage', {name: profile.displayName}),
        confirmLabel: t('common.delete'),
        onCancel: confirmation.close,
        onConfirm: deletion.submit,
    };

    return (
        <FormModal
            title={t(profile ? 'profile.edit' : 'profile.add')}
            isDirty={form.isDirty}
            error={deletePrompt ? deletion.error : form.submitError}
            prompt={deletePrompt}
            onSubmit={form.submit}
            onClose={onClose}>
            <ProfileFields form={form} />
            {profile && (
                <TextButton
                    label={t('profile.delete')}
                    icon="trash"
                    color={COLORS.rose}
                    align="center"
                    onPress={confirmation.open}
                />
            )}
        </FormModal>
    );
};

export default ProfileFormModal;
