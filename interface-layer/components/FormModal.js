/**
 * @file A dialog around a form. Dismissing it with unsaved changes asks for confirmation first.
 */

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useDisclosure from '../hooks/useDisclosure';
import styles from '../styles/FormModalStyles';
import DialogActions from './DialogActions';
import DialogFrame from './DialogFrame';
import ErrorNote from './ErrorNote';
import ScriptText from './ScriptText';

const FormModal = ({title, submitLabel, isDirty, error, onSubmit, onClose, children}) => {
    const {t} = useTranslation();
    const discardPrompt = useDisclosure();

    const actions = discardPrompt.isOpen ? (
        <>
            <ScriptText role="alert" style={styles.message}>
                {t('common.discardQuestion')}
            </ScriptText>
            <DialogActions
                isDestructive
                cancelLabel={t('common.keepEditing')}
                confirmLabel={t('common.discard')}
                onCancel={discardPrompt.close}
                onConfirm={onClose}
            />
        </>
    ) : (
        <>
            {error && (
                <View style={styles.message}>
                    <ErrorNote error={error} />
                </View>
            )}
            <DialogActions
                confirmLabel={submitLabel ?? t('common.save')}
                onCancel={onClose}
                onConfirm={onSubmit}
            />
        </>
    );

    return (
        <DialogFrame
            title={title}
            actions={actions}
            onClose={isDirty ? discardPrompt.toggle : onClose}>
            {children}
        </DialogFrame>
    );
};

export default FormModal;
