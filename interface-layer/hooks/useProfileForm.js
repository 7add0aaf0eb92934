/**
 * @file The state of a form that edits `profile`, or creates a profile if it is null.
 */

import {useState} from 'react';
import {InputError} from '../../almanac-layer/InputError';
import {createProfileInput, validateProfileInput} from '../../service-layer/profileInput';
import {useToday} from '../providers/ClockProvider';
import {useProfiles} from '../providers/ProfilesProvider';
import useDateFormat from './useDateFormat';
import useSubmit from './useSubmit';

const useProfileForm = (profile, onSaved) => {
    const {primaryCalendar} = useDateFormat();
    const today = useToday();
    const {saveProfile} = useProfiles();
    const [changes, setChanges] = useState({});
    const [isSubmitted, setIsSubmitted] = useState(false);
    const input = {...createProfileInput(profile, primaryCalendar), ...changes};
    const errors = validateProfileInput(input, today);
    const invalidField = Object.keys(errors).find(field => errors[field]);

    const {submit, error: submitError} = useSubmit(async () => {
        setIsSubmitted(true);
        if (invalidField) {
            throw new InputError('formInvalid', {context: invalidField});
        }
        await onSaved(await saveProfile(profile?.id, input));
    });

    const isSubmitErrorResolved =
        submitError?.code === 'formInvalid' && submitError.params.context !== invalidField;

    return {
        input,
        errors: {...errors, name: isSubmitted || input.name !== '' ? errors.name : undefined},
        submitError: isSubmitErrorResolved ? null : submitError,
        isSubmitted,
        isDirty: Object.keys(changes).length > 0,
        changeField: change => setChanges(current => ({...current, ...change})),
        submit,
    };
};

export default useProfileForm;
