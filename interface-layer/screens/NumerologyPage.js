/**
 * @file The Numerology tab.
 */

import {useTranslation} from 'react-i18next';
import NumerologyCalculator from '../components/numerology/NumerologyCalculator';
import TabPageFrame from '../components/TabPageFrame';
import {useProfiles} from '../providers/ProfilesProvider';

const NumerologyPage = () => {
    const {t} = useTranslation();
    const {activeProfile, activeProfileKey} = useProfiles();

    return (
        <TabPageFrame
            contentKey={activeProfileKey}
            title={t('numerology.title')}
            subtitle={t('numerology.subtitle')}>
            <NumerologyCalculator profile={activeProfile} />
        </TabPageFrame>
    );
};

export default NumerologyPage;
