/**
 * @file The moon's drawing, its phase in words and the time of the next phase.
 */

import {useTranslation} from 'react-i18next';
import useDateFormat from '../../hooks/useDateFormat';
import ListRow from '../ListRow';
import MoonDrawing from './MoonDrawing';

const MoonSummary = ({moon}) => {
    const {t} = useTranslation();
    const {formatInstant} = useDateFormat();
    const {moonPhase, upcomingPhases, hasPhaseStartedToday, fraction, isWaxing} = moon;
    const [{phase, at}] = upcomingPhases;

    return (
        <ListRow
            leading={<MoonDrawing fraction={fraction} isWaxing={isWaxing} size={60} />}
            title={t(`${hasPhaseStartedToday ? 'phases' : 'intermediatePhases'}.${moonPhase}`)}
            subtitle={t('sky.nextPhase', {phase: t(`phases.${phase}`), time: formatInstant(at)})}
        />
    );
};

export default MoonSummary;
