/**
 * @file Changes the label of a saved reading. An empty label restores the default.
 */

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {catchInputError} from '../../../almanac-layer/InputError';
import {normalizeLabel} from '../../../almanac-layer/text/nameText';
import {getLocalDate} from '../../../service-layer/localTime';
import {getReadingKey} from '../../../service-layer/readingService';
import useSubmit from '../../hooks/useSubmit';
import {useReadings} from '../../providers/ReadingsProvider';
import {formatDefaultLabel} from '../../utils/readingText';
import ScriptField from '../fields/ScriptField';
import FormModal from '../FormModal';

const RenameModal = ({reading, onClose}) => {
    const {t, i18n} = useTranslation();
    const {renameReading} = useReadings();
    const [label, setLabel] = useState(reading.label);
    const labelError = catchInputError(() => normalizeLabel(label)).error;

    const {submit, error} = useSubmit(async () => {
        if (labelError) {
            return;
        }
        const defaultLabel = formatDefaultLabel(
            i18n.language,
            reading.payload,
            getLocalDate(new Date(reading.createdAt)),
        );

        await renameReading(getReadingKey(reading), label, defaultLabel);
        onClose();
    });

    return (
        <FormModal
            title={t('saved.rename')}
            isDirty={label !== reading.label}
            error={error}
            onSubmit={submit}
            onClose={onClose}>
            <ScriptField
                label={t('saved.label')}
                value={label}
                error={labelError}
                autoFocus
                autoCapitalize="sentences"

                onChangeText={setLabel}
                onSubmitEditing={submit}
            />
        </FormModal>
    );
};

export default RenameModal;
