/**
 * @file Marks a moon phase that was calculated on the device.
 */

import {useTranslation} from 'react-i18next';
import {COLORS} from '../../utils/constants';
import Badge from '../Badge';

const ApproximateBadge = ({moon}) => {
    const {t} = useTranslation();

    return moon.source === 'local' && <Badge label={t('sky.approximate')} color={COLORS.soft} />;
};

export default ApproximateBadge;
