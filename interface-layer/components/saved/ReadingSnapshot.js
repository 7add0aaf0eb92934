/**
 * @file Draws a stored `payload` with its tab's result components, in the language `lang`.
 */

import LanguageProvider from '../../providers/LanguageProvider';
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

const ReadingSnapshot = ({payload, lang}) => (
    <LanguageProvider language={lang}>{renderPayload(payload)}</LanguageProvider>
);

export default ReadingSnapshot;
