/**
 * @file Selects one person of a match by sign, birth date or profile, with an optional label.
 */

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {catchInputError} from '../../../almanac-layer/InputError';
import {normalizeLabel} from '../../../almanac-layer/text/nameText';
import useBirthDateInput from '../../hooks/useBirthDateInput';
import {useProfiles} from '../../providers/ProfilesProvider';
import BirthDateField from '../fields/BirthDateField';
import ScriptField from '../fields/ScriptField';
import FormModal from '../FormModal';
import ProfileOptions from '../profiles/ProfileOptions';
import SegmentedControl from '../SegmentedControl';
import SignGrid from '../SignGrid';

const FIELD_BY_SOURCE = {sign: 'sign', date: 'birthDate', profile: 'profileId'};

const PersonModal = ({title, selection, onChange, onClose}) => {
    const {t} = useTranslation();
    const {profiles} = useProfiles();
    const [source, setSource] = useState(selection.source);
    const [labelText, setLabelText] = useState(selection.label);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const {
        input,
        setInput,
        isDateEdited,
        birthDate = null,
    } = useBirthDateInput(selection.birthDate);
    const {value: label, error: labelError} = catchInputError(() => normalizeLabel(labelText));
    const isLabelEdited = labelText !== selection.label;
    const draft = {...selection, source, birthDate};
    const isIncomplete = isSubmitted && !labelError && !draft[FIELD_BY_SOURCE[source]];

    const handleSubmit = changes => {
        // The previous person's label must not rename a newly selected profile.
        const isLabelStale = changes.profileId && !isLabelEdited;
        const newSelection = {...draft, ...changes, label: isLabelStale ? '' : label};

        setIsSubmitted(true);
        if (!labelError && newSelection[FIELD_BY_SOURCE[source]]) {
            onChange(newSelection);
            onClose();
        }
    };

    return (
        <FormModal
            title={title}
            submitLabel={t('common.ok')}
            isDirty={isLabelEdited || isDateEdited}
            error={isIncomplete && source !== 'date' && {code: 'personMissing'}}
            onSubmit={() => handleSubmit({})}
            onClose={onClose}>
            <ScriptField
                label={t('match.label')}
                value={labelText}
                error={labelError}
                onChangeText={setLabelText}
            />
            <SegmentedControl
                label={t('match.source')}
                options={profiles.length > 0 ? ['sign', 'date', 'profile'] : ['sign', 'date']}
                getOptionLabel={option => t(`match.sources.${option}`)}
                value={source}
                onChange={setSource}
            />
            {source === 'sign' && (
                <SignGrid value={selection.sign} onChange={sign => handleSubmit({sign})} />
            )}
            {source === 'date' && (
                <BirthDateField value={input} isSubmitted={isSubmitted} onChange={setInput} />
            )}
            {source === 'profile' && (
                <ProfileOptions
                    selectedId={selection.profileId}
                    onSelect={profileId => handleSubmit({profileId})}
                />
            )}
        </FormModal>
    );
};

export default PersonModal;
