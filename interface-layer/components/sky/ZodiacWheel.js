/**
 * @file The zodiac wheel: a line joins each planet's marker to its longitude, and `sign` is gold.
 */

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Circle, G, Path, Svg} from 'react-native-svg';
import {PLANET_IDS} from '../../../almanac-layer/sky/planets';
import {getSignInfo, SIGN_IDS} from '../../../almanac-layer/zodiac/signs';
import styles from '../../styles/ZodiacWheelStyles';
import {COLORS, ELEMENT_COLORS, PLANET_COLORS} from '../../utils/constants';
import {getWheelPoint, spreadAngles} from '../../utils/wheelLayout';
import IconPath from '../IconPath';

const OUTER_RADIUS = 148;
const INNER_RADIUS = 114;
const PLANET_RADIUS = 84;
const MARKER_RADIUS = 13;
const HUB_RADIUS = 44;
const MIN_MARKER_GAP_DEGREES = 20;

const formatPoint = (radius, degrees) => {
    const {x, y} = getWheelPoint(radius, degrees);

    return `${x.toFixed(2)} ${y.toFixed(2)}`;
};

const buildSectorPath = start =>
    `M${formatPoint(OUTER_RADIUS, start)}` +
    `A${OUTER_RADIUS} ${OUTER_RADIUS} 0 0 0 ${formatPoint(OUTER_RADIUS, start + 30)}` +
    `L${formatPoint(INNER_RADIUS, start + 30)}` +
    `A${INNER_RADIUS} ${INNER_RADIUS} 0 0 1 ${formatPoint(INNER_RADIUS, start)}z`;

const buildSpokesPath = () =>
    SIGN_IDS.map(
        (_, index) =>
            `M${formatPoint(HUB_RADIUS, 30 * index)}L${formatPoint(INNER_RADIUS, 30 * index)}`,
    ).join('');

const buildIconTransform = (radius, degrees, scale) =>
    `translate(${formatPoint(radius, degrees)}) scale(${scale}) translate(-12 -12)`;

const ZodiacWheel = ({planets, sign}) => {
    const {t} = useTranslation();
    const markerAngles = spreadAngles(
        PLANET_IDS.map(planet => planets[planet].longitude),
        MIN_MARKER_GAP_DEGREES,
    );
    const positions = PLANET_IDS.map(planet =>
        t('sky.planetInSign', {
            planet: t(`planets.${planet}`),
            sign: t(`signs.${planets[planet].sign}`),
        }),
    ).join(t('common.listSeparator'));

    const renderSector = (sectorSign, index) => (
        <G key={sectorSign}>
            <Path
                d={buildSectorPath(30 * index)}
                fill={sectorSign === sign ? COLORS.gold : COLORS.card}
                stroke={COLORS.outline}
            />
            <IconPath
                name={sectorSign}
                color={
                    sectorSign === sign
                        ? COLORS.ink
                        : ELEMENT_COLORS[getSignInfo(sectorSign).element].face
                }
                transform={buildIconTransform(
                    (OUTER_RADIUS + INNER_RADIUS) / 2,
                    30 * index + 15,
                    0.9,
                )}
            />
        </G>
    );

    const renderPlanet = (planet, index) => {
        const color = PLANET_COLORS[planet];
        const tick = getWheelPoint(INNER_RADIUS, planets[planet].longitude);
        const marker = getWheelPoint(PLANET_RADIUS, markerAngles[index]);

        return (
            <G key={planet}>
                <Path
                    d={`M${formatPoint(INNER_RADIUS, planets[planet].longitude)}L${formatPoint(PLANET_RADIUS + MARKER_RADIUS, markerAngles[index])}`}
                    stroke={color}
                    strokeWidth={1.5}
                />
                <Circle
                    cx={tick.x}
                    cy={tick.y}
                    r={2.5}
                    fill={color}
                    stroke={COLORS.ink}
                    strokeWidth={0.5}
                />
                <Circle cx={marker.x} cy={marker.y} r={MARKER_RADIUS} fill={color} />
                <IconPath
                    name={planet}
                    color={COLORS.ink}
                    transform={buildIconTransform(PLANET_RADIUS, markerAngles[index], 0.75)}
                />
            </G>
        );
    };

    return (
        <View accessible role="img" aria-label={t('sky.wheel', {positions})} style={styles.wheel}>
            <Svg width="100%" height="100%" viewBox="-150 -150 300 300">
                <Circle r={INNER_RADIUS} fill={COLORS.ink} />
                <Path d={buildSpokesPath()} stroke={COLORS.cardPressed} />
                <Circle r={HUB_RADIUS} fill={COLORS.card} stroke={COLORS.line} />
                <IconPath
                    name={sign}
                    color={COLORS.gold}
                    transform={buildIconTransform(0, 0, 1.8)}
                />
                {SIGN_IDS.map(renderSector)}
                {PLANET_IDS.map(renderPlanet)}
            </Svg>
        </View>
    );
};

export default ZodiacWheel;
