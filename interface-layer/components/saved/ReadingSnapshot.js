/**
 * @file Draws a stored `payload` with its tab's result components, in the language `lang`.
 */

import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../../locales/i18n';
import ChineseResult from '../chinese/ChineseResult';
import ConversionResult from '../ethiopian/ConversionResult';
import PairingResult from '../ethiopian/PairingResult';
import TraditionalStarResult from '../ethiopian/TraditionalStarResult';
import MatchHeader from '../match/MatchHeader';
import MatchResult from '../match/MatchResult';
import NumerologyResult from '../numerology/NumerologyResult';
import ScriptText from '../ScriptText';
import SignHeader from '../SignHeader';
import ForecastResult from '../today/ForecastResult';
import PeriodRange from '../today/PeriodRange';

const renderPayload = payload => {
    switch (payload.type) {
        case 'forecast':
            return (
                <>
                    <SignHeader sign={payload.sign} />
                    <PeriodRange forecast={payload} />
                    <ForecastResult payload={payload} />
                </>
            );
        case 'numerology':
            return (
                <>
                    <ScriptText variant="title">{payload.name}</ScriptText>
                    <NumerologyResult payload={payload} />
                </>
            );
        case 'match':
            return (
                <>
                    <MatchHeader match={payload} />
                    <MatchResult payload={payload} />
                </>
            );
        case 'conversion':
            return <ConversionResult payload={payload} />;
        case 'traditionalStar':
            return <TraditionalStarResult payload={payload} />;
        case 'pairing':
            return <PairingResult payload={payload} />;
        case 'chinese':
            return <ChineseResult payload={payload} />;
    }
};

const ReadingSnapshot = ({payload, lang}) => {
    const [savedI18n] = useState(() => createI18n(lang));

    return <I18nextProvider i18n={savedI18n}>{renderPayload(payload)}</I18nextProvider>;
};

export default ReadingSnapshot;
