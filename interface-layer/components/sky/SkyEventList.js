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

    // The slower a body moves, the less exact its event time is; see docs/calculations.md.
    const formatEventTime = ({type, planet, at}) => {
        if (planet === 'sun' || planet === 'moon') {
            return formatInstant(at);
        }
        const date = formatShortDate(getLocalDate(new Date(at)));

        return planet === 'saturn' && type === 'signChange' ? t('sky.around', {date}) : date;
    };

    const renderEvent = event => {
        const {type, planet, at} = event;
        const {icon, title} = describeEvent(t, event);

        return (
            <ListRow
                key={`${type}/${planet}/${at}`}
                leading={<LineIcon name={icon} color={PLANET_COLORS[planet]} />}
                title={title}
                subtitle={formatEventTime(event)}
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
