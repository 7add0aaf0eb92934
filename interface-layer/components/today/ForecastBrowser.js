/**
 * @file Browses forecasts by sign, span and period, starting at the user's own for today.
 */

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SPANS} from '../../../almanac-layer/forecast/periods';
import {useToday} from '../../providers/ClockProvider';
import {usePreferenceActions} from '../../providers/PreferencesProvider';
import {useProfiles} from '../../providers/ProfilesProvider';
import {buildForecastPayload} from '../../utils/readingPayloads';
import DeferredContent from '../DeferredContent';
import RaisedButton from '../RaisedButton';
import ResultActions from '../saved/ResultActions';
import SegmentedControl from '../SegmentedControl';
import SignHeader from '../SignHeader';
import SkyStripCard from '../sky/SkyStripCard';
import ForecastResult from './ForecastResult';
import PeriodStepper from './PeriodStepper';

const ForecastBrowser = () => {
    const {t} = useTranslation();
    const today = useToday();
    const {profiles, activeProfile, ownSign} = useProfiles();
    const {updateSettings} = usePreferenceActions();
    const [browsedSign, setBrowsedSign] = useState(null);
    const [{span, date}, setPeriod] = useState({span: 'day', date: today});
    const sign = browsedSign ?? ownSign;
    const payload = buildForecastPayload(t, {sign, span, date});

    const handleSignChange = pickedSign =>
        activeProfile ? setBrowsedSign(pickedSign) : updateSettings({pickedSign});

    return (
        <>
            <SignHeader
                sign={sign}
                personName={profiles.length > 1 && sign === ownSign && activeProfile.displayName}
                onChange={handleSignChange}
            />
            {sign !== ownSign && (
                <RaisedButton
                    label={t('today.backToOwnSign', {sign: t(`signs.${ownSign}`)})}
                    icon="undo"
                    variant="secondary"
                    onPress={() => setBrowsedSign(null)}
                />
            )}
            <SegmentedControl
                label={t('today.span')}
                options={SPANS}
                getOptionLabel={option => t(`spans.${option}`)}
                value={span}
                onChange={option => setPeriod({span: option, date: today})}
            />
            <PeriodStepper
                forecast={payload}
                onDateChange={newDate => setPeriod({span, date: newDate})}
            />
            <ForecastResult payload={payload} />
            <ResultActions payload={payload} />
            <DeferredContent>
                <SkyStripCard sign={sign} />
            </DeferredContent>
        </>
    );
};

export default ForecastBrowser;
