/**
 * @file Asks for confirmation before `onDelete`, and stays open with the error if it fails.
 */

import {useTranslation} from 'react-i18next';
import useSubmit from '../hooks/useSubmit';
import DialogActions from './DialogActions';
import DialogFrame from './DialogFrame';
import ErrorNote from './ErrorNote';
import ScriptText from './ScriptText';

const DeleteModal = ({title, message, onDelete, onClose}) => {
    const {t} = useTranslation();
    const {submit, error} = useSubmit(async () => {
        await onDelete();
        onClose();
    });

    return (
        <DialogFrame
            title={title}
            onClose={onClose}
            actions={
                <DialogActions
                    isDestructive
                    confirmLabel={t('common.delete')}
                    onCancel={onClose}
                    onConfirm={submit}
                />
            }>
            <ScriptText>{message}</ScriptText>
            <ErrorNote error={error} />
        </DialogFrame>
    );
};

export default DeleteModal;
