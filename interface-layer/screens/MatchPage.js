/**
 * @file The Match tab.
 */

import {useTranslation} from 'react-i18next';
import MatchCalculator from '../components/match/MatchCalculator';
import TabPageFrame from '../components/TabPageFrame';
import {useProfiles} from '../providers/ProfilesProvider';

const MatchPage = () => {
    const {t} = useTranslation();
    const {activeProfileKey} = useProfiles();

    return (
        <TabPageFrame
            contentKey={activeProfileKey}
            title={t('tabs.match')}
            subtitle={t('match.subtitle')}>
            <MatchCalculator />
        </TabPageFrame>
    );
};

export default MatchPage;
