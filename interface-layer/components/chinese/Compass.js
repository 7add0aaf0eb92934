/**
 * @file A compass with north at the top and a gold needle that points in `direction`.
 */

import {useTranslation} from 'react-i18next';
import {Circle, G, Path, Svg} from 'react-native-svg';
import {COLORS} from '../../utils/constants';
import Column from '../Column';
import ScriptText from '../ScriptText';

const DIRECTIONS = [
    'north',
    'northeast',
    'east',
    'southeast',
    'south',
    'southwest',
    'west',
    'northwest',
];

const Compass = ({direction}) => {
    const {t} = useTranslation();

    return (
        <Column
            align="center"
            accessible
            role="img"
            aria-label={t('chinese.compass', {direction: t(`directions.${direction}`)})}>
            <ScriptText variant="footnote" color={COLORS.soft}>
                {t('chinese.northMark')}
            </ScriptText>
            <Svg width={96} height={96} viewBox="-50 -50 100 100">
                <Circle r={47} fill={COLORS.ink} stroke={COLORS.outline} strokeWidth={3} />
                {DIRECTIONS.map((point, index) => (
                    <Path
                        key={point}
                        d={index % 2 === 0 ? 'M0 -45v8' : 'M0 -45v4'}
                        stroke={COLORS.soft}
                        strokeWidth={2.5}
                        strokeLinecap="round"
                        transform={`rotate(${45 * index})`}
                    />
                ))}
                <G transform={`rotate(${45 * DIRECTIONS.indexOf(direction)})`}>
                    <Path d="M0 -34L10 0H-10z" fill={COLORS.gold} />
                    <Path d="M0 24L10 0H-10z" fill={COLORS.line} />
                </G>
                <Circle r={4} fill={COLORS.text} />
            </Svg>
        </Column>
    );
};

export default Compass;
