/**
 * @file A dialog around a form. Dismissing it with unsaved changes asks for confirmation first.
 */

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useAnnouncement from '../hooks/useAnnouncement';
import useDisclosure from '../hooks/useDisclosure';
import styles from '../styles/FormModalStyles';
import DialogActions from './DialogActions';
import DialogFrame from './DialogFrame';
import ErrorNote from './ErrorNote';
import ScriptText from './ScriptText';

/** A `prompt`, `{message, confirmLabel, onConfirm, onCancel}`, replaces the form's buttons. */
const FormModal = ({title, submitLabel, isDirty, error, prompt, onSubmit, onClose, children}) => {
    const {t} = useTranslation();
    const discard = useDisclosure();

    const discardPrompt = {
        message: t('common.discardQuestion'),
        cancelLabel: t('common.keepEditing'),
        confirmLabel: t('common.discard'),
        onCancel: discard.close,
        onConfirm: onClose,
    };
    const submitActions = {
        confirmLabel: submitLabel ?? t('common.save'),
        onCancel: isDirty ? discard.open : onClose,
        onConfirm: onSubmit,
    };
    const {message, ...buttonProps} = discard.isOpen ? discardPrompt : prompt || submitActions;

    const actions = (
        <>
            {message && (
                <ScriptText role="alert" style={styles.message}>
                    {message}
                </ScriptText>
            )}
            {error && (
                <View style={styles.message}>
                    <ErrorNote error={error} />
                </View>
            )}
            <DialogActions isDestructive={Boolean(message)} {...buttonProps} />
        </>
    );

    useAnnouncement(message);

    return (
        <DialogFrame title={title} actions={actions} onClose={isDirty ? discard.toggle : onClose}>
            {children}
        </DialogFrame>
    );
};

export default FormModal;
