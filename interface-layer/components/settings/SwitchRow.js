/**
 * @file A label and a switch that together form one full-width touch target.
 */

import {Switch} from 'react-native-paper';
import styles from '../../styles/SwitchRowStyles';
import {COLORS} from '../../utils/constants';
import {PAPER_THEME} from '../../utils/paperTheme';
import Row from '../Row';
import ScriptText from '../ScriptText';

const SwitchRow = ({label, value, onChange}) => (
    <Row justify="space-between" style={styles.row}>
        <ScriptText aria-hidden onPress={() => onChange(!value)} style={styles.label}>
            {label}
        </ScriptText>
        <Switch
            accessibilityLabel={label}
            value={value}
            theme={PAPER_THEME}
            onValueChange={onChange}
            trackColor={{false: COLORS.line, true: COLORS.goldDark}}
            style={styles.switch}
        />
    </Row>
);

export default SwitchRow;
