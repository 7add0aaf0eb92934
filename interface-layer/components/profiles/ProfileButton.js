/**
 * @file The top bar's button that switches the active profile, or adds the first one.
 */

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import useDisclosure from '../../hooks/useDisclosure';
import {usePreferenceActions} from '../../providers/PreferencesProvider';
import {useProfiles} from '../../providers/ProfilesProvider';
import {COLORS} from '../../utils/constants';
import DialogFrame from '../DialogFrame';
import RaisedButton from '../RaisedButton';
import RoundButton from '../RoundButton';
import ScriptText from '../ScriptText';
import ProfileFormModal from './ProfileFormModal';
import ProfileOptions from './ProfileOptions';

const ProfileButton = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {activeProfile} = useProfiles();
    const {updateSettings} = usePreferenceActions();
    const switcher = useDisclosure();
    const form = useDisclosure();

    const handleSelect = activeProfileId => {
        switcher.close();
        updateSettings({activeProfileId});
    };

    const handleManage = () => {
        switcher.close();
        navigation.navigate('settings');
    };

    return (
        <>
            {activeProfile ? (
                <RoundButton
                    label={t('profile.switchFrom', {name: activeProfile.displayName})}
                    variant="filled"
                    onPress={switcher.open}>
                    <ScriptText variant="heading" color={COLORS.ink} maxFontSizeMultiplier={1}>
                        {[...activeProfile.displayName][0].toUpperCase()}
                    </ScriptText>
                </RoundButton>
            ) : (
                <RoundButton
                    label={t('profile.create')}
                    icon="person"
                    color={COLORS.ink}
                    variant="filled"
                    onPress={form.open}
                />
            )}
            {switcher.isOpen && (
                <DialogFrame
                    title={t('profile.switch')}
                    actions={
                        <RaisedButton
                            label={t('profile.manage')}
                            icon="people"
                            variant="secondary"
                            onPress={handleManage}
                        />
                    }
                    onClose={switcher.close}>
                    <ProfileOptions selectedId={activeProfile.id} onSelect={handleSelect} />
                </DialogFrame>
            )}
            {form.isOpen && <ProfileFormModal onClose={form.close} />}
        </>
    );
};

export default ProfileButton;
