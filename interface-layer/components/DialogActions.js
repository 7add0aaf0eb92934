/**
 * @file The cancel and confirm buttons of a dialog.
 */

import {useTranslation} from 'react-i18next';
import RaisedButton from './RaisedButton';

const DialogActions = ({cancelLabel, confirmLabel, isDestructive = false, onCancel, onConfirm}) => {
    const {t} = useTranslation();

    return (
        <>
            <RaisedButton
                label={cancelLabel ?? t('common.cancel')}
                variant="secondary"
                onPress={onCancel}
            />
            <RaisedButton
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={onConfirm}
            />
        </>
    );
};

export default DialogActions;
