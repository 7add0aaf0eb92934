/**
 * @file The fields of a profile, bound to the result of useProfileForm.
 */

import {useTranslation} from 'react-i18next';
import {hasEthiopic} from '../../../almanac-layer/text/nameText';
import {SIZES} from '../../utils/constants';
import Column from '../Column';
import BirthDateField from '../fields/BirthDateField';
import ScriptField from '../fields/ScriptField';
import TimeField from '../fields/TimeField';

const ProfileFields = ({form}) => {
    const {t, i18n} = useTranslation();
    const {input, errors, isSubmitted, changeField} = form;
    const isNameGeez = input.name.trim() === '' ? i18n.language === 'am' : hasEthiopic(input.name);

    return (
        <Column gap={SIZES.padding}>
            <ScriptField
                label={t('profile.name')}
                value={input.name}
                error={errors.name}
                onChangeText={name => changeField({name})}
            />
            <BirthDateField
                value={input.birthDate}
                isSubmitted={isSubmitted}
                onChange={birthDate => changeField({birthDate})}
            />
            <TimeField
                label={t('profile.birthTime')}
                value={input.birthTime}
                isOptional
                onChange={birthTime => changeField({birthTime})}
            />
            <ScriptField
                label={t(isNameGeez ? 'profile.latinName' : 'profile.geezName')}
                value={input.secondName}
                error={errors.secondName}
                onChangeText={secondName => changeField({secondName})}
            />
        </Column>
    );
};

export default ProfileFields;
