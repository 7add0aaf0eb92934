/**
 * @file A dialog that edits `profile`, or adds a profile if it is null.
 */

import {useTranslation} from 'react-i18next';
import useProfileForm from '../../hooks/useProfileForm';
import FormModal from '../FormModal';
import ProfileFields from './ProfileFields';

const ProfileFormModal = ({profile = null, onClose}) => {
    const {t} = useTranslation();
    const form = useProfileForm(profile, onClose);

    return (
        <FormModal
            title={t(profile ? 'profile.edit' : 'profile.add')}
            isDirty={form.isDirty}
            error={form.submitError}
            onSubmit={form.submit}
            onClose={onClose}>
            <ProfileFields form={form} />
        </FormModal>
    );
};

export default ProfileFormModal;
