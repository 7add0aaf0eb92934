/**
 * @file A dialog that picks one sign and closes.
 */

import {useTranslation} from 'react-i18next';
import DialogFrame from './DialogFrame';
import SignGrid from './SignGrid';

const SignPickerModal = ({value, isTraditional, onChange, onClose}) => {
    const {t} = useTranslation();

    const handleChange = sign => {
        onChange(sign);
        onClose();
    };

    return (
        <DialogFrame title={t('common.chooseSign')} onClose={onClose}>
            <SignGrid value={value} isTraditional={isTraditional} onChange={handleChange} />
        </DialogFrame>
    );
};

export default SignPickerModal;
