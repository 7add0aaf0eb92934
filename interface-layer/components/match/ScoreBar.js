/**
 * @file A score from 0 to 100 as a labelled bar, with its spoken value.
 */

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styles from '../../styles/ScoreBarStyles';
import Row from '../Row';
import ScriptText from '../ScriptText';

const ScoreBar = ({label, score, color}) => {
    const {t} = useTranslation();

    return (
        <View
            accessible
            role="img"
            aria-label={t('match.scoreValue', {label, score})}
            style={styles.container}>
            <Row wrap gap={0} justify="space-between">
                <ScriptText variant="caption">{label}</ScriptText>
                <ScriptText variant="heading">{score}</ScriptText>
            </Row>
            <View style={styles.track}>
                <View style={[styles.fill, {width: `${score}%`, backgroundColor: color}]} />
            </View>
        </View>
    );
};

export default ScoreBar;
