/**
 * @file A single choice among `options`, in a track that wraps when they do not fit.
 */

import {View} from 'react-native';
import styles from '../styles/SegmentedControlStyles';
import {SIZES} from '../utils/constants';
import OptionButton from './OptionButton';

const SegmentedControl = ({
    label,
    options,
    getOptionLabel,
    value,
    optionMinWidth = SIZES.touchTarget,
    onChange,
}) => (
    <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map(option => (
            <OptionButton
                key={option}
                label={getOptionLabel(option)}
                isSelected={option === value}
                style={{minWidth: optionMinWidth}}
                onPress={() => onChange(option)}
            />
        ))}
    </View>
);

export default SegmentedControl;
