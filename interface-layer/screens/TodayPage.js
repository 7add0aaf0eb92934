/**
 * @file The Today tab: the forecast and the sky for the user's sign, or a sign to pick.
 */

import {useTranslation} from 'react-i18next';
import MascotMessage from '../components/MascotMessage';
import SignGrid from '../components/SignGrid';
import TabPageFrame from '../components/TabPageFrame';
import ForecastBrowser from '../components/today/ForecastBrowser';
import StorageWarningCard from '../components/today/StorageWarningCard';
import useDateFormat from '../hooks/useDateFormat';
import {useToday} from '../providers/ClockProvider';
import {usePreferenceActions} from '../providers/PreferencesProvider';
import {useProfiles} from '../providers/ProfilesProvider';

const TodayPage = ({route}) => {
    const {t} = useTranslation();
    const {formatShortDate, secondaryCalendar} = useDateFormat();
    const today = useToday();
    const {activeProfileKey, ownSign} = useProfiles();
    const {updateSettings} = usePreferenceActions();

    // A new day, a reminder tap or another profile returns to the user's own forecast for today.
    const forecastKey = `${today}/${route.params?.reminderTapCount}/${activeProfileKey}`;

    return (
        <TabPageFrame
            contentKey={ownSign ? forecastKey : null}
            title={t('tabs.today')}
            subtitle={`${formatShortDate(today)} · ${formatShortDate(today, secondaryCalendar)}`}>
            <StorageWarningCard />
            {ownSign ? (
                <ForecastBrowser />
            ) : (
                <MascotMessage
                    title={t('today.pickTitle')}
                    message={t('today.pickMessage')}
                    size={88}>
                    <SignGrid onChange={pickedSign => updateSettings({pickedSign})} />
                </MascotMessage>
            )}
        </TabPageFrame>
    );
};

export default TodayPage;
