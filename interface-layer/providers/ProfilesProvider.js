/**
 * @file Provides the profiles, the active one, the user's own sign and the actions on profiles.
 */

import {createContext, useContext, useMemo, useState} from 'react';
import {findActiveProfile} from '../../service-layer/profileService';
import {useAppData} from './AppDataProvider';
import {useSettings} from './PreferencesProvider';

const ProfilesContext = createContext(null);

export const useProfiles = () => useContext(ProfilesContext);

const ProfilesProvider = ({children}) => {
    const {initialState, profileService} = useAppData();
    const {activeProfileId, pickedSign} = useSettings();
    const [profiles, setProfiles] = useState(initialState.profiles);

    const value = useMemo(() => {
        const activeProfile = findActiveProfile(profiles, activeProfileId);

        /** Updates the profile `id`, or creates one if `id` is undefined. */
        const saveProfile = async (id, input) => {
            const saved = await (id
                ? profileService.updateProfile(id, input)
                : profileService.createProfile(input));

            setProfiles(current =>
                id
                    ? current.map(profile => (profile.id === id ? saved : profile))
                    : [...current, saved],
            );
            return saved;
        };

        const deleteProfile = async id => {
            await profileService.deleteProfile(id);
            setProfiles(current => current.filter(profile => profile.id !== id));
        };

        return {
            profiles,
            activeProfile,
            /** A React key that resets a prefilled form when the active profile changes. */
            activeProfileKey: JSON.stringify(activeProfile),
            ownSign: activeProfile?.sunSign ?? pickedSign,
            saveProfile,
            deleteProfile,
        };
    }, [activeProfileId, pickedSign, profiles, profileService]);

    return <ProfilesContext value={value}>{children}</ProfilesContext>;
};

export default ProfilesProvider;
