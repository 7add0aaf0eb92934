/**
 * @file The name field, with its warning about skipped characters and the profile's other script.
 */

import {useTranslation} from 'react-i18next';
import {hasEthiopic} from '../../../almanac-layer/text/nameText';
import {COLORS} from '../../utils/constants';
import Column from '../Column';
import ScriptField from '../fields/ScriptField';
import Note from '../Note';
import TextButton from '../TextButton';

const NumerologyNameField = ({name, parsedName, profile, onChange}) => {
    const {t} = useTranslation();
    const {value, error} = parsedName;
    const {unknownCharacters = []} = value ?? error.params;
    const hasBothScripts = Boolean(profile?.nameLatin && profile.nameGeez);
    const otherScriptName =
        hasBothScripts && (hasEthiopic(name) ? profile.nameLatin : profile.nameGeez);

    return (
        <Column gap={4}>
            <ScriptField
                label={t('numerology.name')}
                value={name}
                error={name === '' ? undefined : error}
                hint={name === '' ? t('errors.nameHasNoLetters') : undefined}
                onChangeText={onChange}
            />
            {unknownCharacters.length > 0 && (
                <Note icon="warning" color={COLORS.gold} accessible role="alert">
                    {t('numerology.skipped', {characters: unknownCharacters.join(' ')})}
                </Note>
            )}
            {hasBothScripts && (
                <TextButton
                    label={t('numerology.useName', {name: otherScriptName})}
                    icon="swap"
                    onPress={() => onChange(otherScriptName)}
                />
            )}
        </Column>
    );
};

export default NumerologyNameField;
