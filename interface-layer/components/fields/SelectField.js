/**
 * @file A labelled field that opens a picker instead of the keyboard.
 */

import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import styles from '../../styles/SelectFieldStyles';
import {COLORS} from '../../utils/constants';
import Column from '../Column';
import LineIcon from '../LineIcon';
import PressableArea from '../PressableArea';
import ScriptText from '../ScriptText';

const SelectField = ({label, value, icon = 'chevronDown', onPress}) => {
    const {t} = useTranslation();
    const text = value ?? t('common.choose');

    const handlePress = () => {
        Keyboard.dismiss();
        onPress();
    };

    return (
        <Column gap={4} style={styles.field}>
            <ScriptText variant="caption" color={COLORS.soft} aria-hidden>
                {label}
            </ScriptText>
            <PressableArea
                aria-label={t('common.field', {label, value: text})}
                onPress={handlePress}
                style={styles.box}>
                <ScriptText color={value ? COLORS.text : COLORS.soft}>{text}</ScriptText>
                <LineIcon name={icon} color={COLORS.gold} size={16} />
            </PressableArea>
        </Column>
    );
};

export default SelectField;
