/**
 * @file A letter above its value. A highlighted tile is filled gold.
 */

import {View} from 'react-native';
import styles from '../styles/LetterTileStyles';
import {COLORS} from '../utils/constants';
import ScriptText from './ScriptText';

const LetterTile = ({letter, value, isHighlighted = false, spokenLabel = `${letter} ${value}`}) => (
    <View
        accessible
        role="img"
        aria-label={spokenLabel}
        style={[styles.tile, isHighlighted && styles.highlighted]}>
        <ScriptText variant="heading" color={isHighlighted ? COLORS.ink : COLORS.text}>
            {letter}
        </ScriptText>
        <ScriptText variant="caption" color={isHighlighted ? COLORS.ink : COLORS.soft}>
            {value}
        </ScriptText>
    </View>
);

export default LetterTile;
