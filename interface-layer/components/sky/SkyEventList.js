/**
 * @file Sky events in time order, each with its local date.
 */

import {useTranslation} from 'react-i18next';
import {getLocalDate} from '../../../service-layer/localTime';
import useDateFormat from '../../hooks/useDateFormat';
import {PLANET_COLORS} from '../../utils/constants';
import Column from '../Column';
import LineIcon from '../LineIcon';
import ListRow from '../ListRow';

/** Only these move fast enough for their event times to be accurate to well within an hour. */
const TIMED_PLANETS = ['sun', 'moon'];

const describeEvent = (t, {type, planet, phase, sign, retrograde}) => {
    switch (type) {
        case 'phase':
            return {icon: 'moon', title: t(`phases.${phase}`)};
        case 'signChange':
            return {icon: sign, title: t(`sky.enters.${planet}`, {sign: t(`signs.${sign}`)})};
        default:
            return {
                icon: retrograde ? 'retrograde' : planet,
                title: t(`sky.${retrograde ? 'turnsRetrograde' : 'turnsDirect'}.${planet}`),
            };
    }
};

const SkyEventList = ({events}) => {
    const {t} = useTranslation();
    const {formatInstant, formatShortDate} = useDateFormat();

    const renderEvent = event => {
        const {type, planet, at} = event;
        const {icon, title} = describeEvent(t, event);

        return (
            <ListRow
                key={`${type}/${planet}/${at}`}
                leading={<LineIcon name={icon} color={PLANET_COLORS[planet]} />}
                title={title}
                subtitle={
                    TIMED_PLANETS.includes(planet)
                        ? formatInstant(at)
                        : formatShortDate(getLocalDate(new Date(at)))
                }
            />
        );
    };

    return (
        <Column gap={2}>
            {[...events]
                .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
                .map(renderEvent)}
        </Column>
    );
};

export default SkyEventList;
