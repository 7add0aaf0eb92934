/**
 * @file The Ethiopian tab: the converter, the month view, the traditional star and pairings.
 */

import {useTranslation} from 'react-i18next';
import ConverterSection from '../components/ethiopian/ConverterSection';
import MonthSection from '../components/ethiopian/MonthSection';
import PairingSection from '../components/ethiopian/PairingSection';
import StarSection from '../components/ethiopian/StarSection';
import SectionSwitcher from '../components/SectionSwitcher';
import TabPageFrame from '../components/TabPageFrame';
import useDateFormat from '../hooks/useDateFormat';
import {useToday} from '../providers/ClockProvider';
import {useProfiles} from '../providers/ProfilesProvider';

const SECTIONS = {
    convert: ConverterSection,
    month: MonthSection,
    star: StarSection,
    pairing: PairingSection,
};

const EthiopianPage = () => {
    const {t} = useTranslation();
    const {formatLongDate, formatWeekday} = useDateFormat();
    const today = useToday();
    const {activeProfileKey} = useProfiles();

    return (
        <TabPageFrame
            contentKey={activeProfileKey}
            title={t('ethiopian.title')}
            subtitle={
                formatWeekday(today) +
                t('common.listSeparator') +
                formatLongDate(today, 'ethiopian')
            }>
            <SectionSwitcher
                label={t('ethiopian.title')}
                sections={SECTIONS}
                getSectionLabel={id => t(`ethiopian.sections.${id}`)}
            />
        </TabPageFrame>
    );
};

export default EthiopianPage;
