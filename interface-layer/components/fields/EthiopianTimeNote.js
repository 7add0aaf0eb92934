/**
 * @file Echoes an `HH:mm` time on the Ethiopian clock.
 */

import {useTranslation} from 'react-i18next';
import useDateFormat from '../../hooks/useDateFormat';
import {COLORS} from '../../utils/constants';
import Note from '../Note';

const EthiopianTimeNote = ({time}) => {
    const {t} = useTranslation();
    const {formatEthiopianTime} = useDateFormat();

    return (
        <Note icon="clock" color={COLORS.mint}>
            {t('time.echo', {time: formatEthiopianTime(time)})}
        </Note>
    );
};

export default EthiopianTimeNote;
