/**
 * @file The two people of a match on either side of the overall score ring.
 */

import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {CircularProgress} from 'react-native-circular-progress';
import styles from '../../styles/MatchHeaderStyles';
import {COLORS} from '../../utils/constants';
import Column from '../Column';
import LineIcon from '../LineIcon';
import Row from '../Row';
import ScriptText from '../ScriptText';
import SignSlot from '../SignSlot';

const MatchHeader = ({match, onSlotPress}) => {
    const {t} = useTranslation();
    const {width} = useWindowDimensions();
    const {overall} = match;

    const renderSlot = slot => {
        const person = match[slot];

        return (
            <SignSlot
                sign={person?.sign}
                name={person && t(`signs.${person.sign}`)}
                caption={person?.label || t(`match.${slot}`)}
                onPress={onSlotPress && (() => onSlotPress(slot))}
            />
        );
    };

    const renderScore = () =>
        overall ? (
            <Column align="center">
                <ScriptText variant="display" maxFontSizeMultiplier={1}>
                    {overall}
                </ScriptText>
                <ScriptText
                    variant="footnote"
                    color={COLORS.soft}
                    maxFontSizeMultiplier={1}
                    style={styles.caption}>
                    {t('match.scores.overall')}
                </ScriptText>
            </Column>
        ) : (
            <LineIcon name="heart" color={COLORS.rose} size={36} />
        );

    return (
        <Row align="flex-start" gap={4}>
            {renderSlot('personA')}
            <View
                accessible
                role="img"
                aria-label={
                    overall
                        ? t('match.scoreValue', {label: t('match.scores.overall'), score: overall})
                        : t('match.noScore')
                }>
                <CircularProgress
                    size={Math.min(width / 3, 132)}
                    width={11}
                    fill={overall ?? 0}
                    rotation={0}
                    lineCap="round"
                    tintColor={COLORS.gold}
                    backgroundColor={COLORS.line}>
                    {renderScore}
                </CircularProgress>
            </View>
            {renderSlot('personB')}
        </Row>
    );
};

export default MatchHeader;
