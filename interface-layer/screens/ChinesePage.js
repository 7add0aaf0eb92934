/**
 * @file The Chinese zodiac tab.
 */

import {useTranslation} from 'react-i18next';
import ChineseCalculator from '../components/chinese/ChineseCalculator';
import TabPageFrame from '../components/TabPageFrame';
import {useProfiles} from '../providers/ProfilesProvider';

const ChinesePage = () => {
    const {t} = useTranslation();
    const {activeProfile, activeProfileKey} = useProfiles();

    return (
        <TabPageFrame
            contentKey={activeProfileKey}
            title={t('chinese.title')}
            subtitle={t('chinese.subtitle')}>
            <ChineseCalculator profile={activeProfile} />
        </TabPageFrame>
    );
};

export default ChinesePage;
