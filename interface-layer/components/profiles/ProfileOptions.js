/**
 * @file A single choice among all stored profiles.
 */

import {useTranslation} from 'react-i18next';
import {useProfiles} from '../../providers/ProfilesProvider';
import {SIZES} from '../../utils/constants';
import Column from '../Column';
import ProfileOption from './ProfileOption';

const ProfileOptions = ({selectedId, onSelect, onEdit}) => {
    const {t} = useTranslation();
    const {profiles} = useProfiles();

    return (
        <Column gap={SIZES.gapSmall} role="radiogroup" aria-label={t('profile.title')}>
            {profiles.map(profile => (
                <ProfileOption
                    key={profile.id}
                    profile={profile}
                    isSelected={profile.id === selectedId}
                    onSelect={onSelect}
                    onEdit={onEdit}
                />
            ))}
        </Column>
    );
};

export default ProfileOptions;
