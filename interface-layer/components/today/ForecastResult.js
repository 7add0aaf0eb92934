/**
 * @file A forecast: its headline, the planet and house it follows, and the four areas.
 */

import {useTranslation} from 'react-i18next';
import {COLORS} from '../../utils/constants';
import Note from '../Note';
import ScriptText from '../ScriptText';
import AreaCard from './AreaCard';

const ForecastResult = ({payload}) => {
    const {t} = useTranslation();
    const {headline, ruler, span, areas} = payload;

    return (
        <>
            {headline && (
                <ScriptText variant="title" color={COLORS.gold} testID="headline">
                    {headline}
                </ScriptText>
            )}
            <Note icon={ruler.planet}>
                {t(`today.ruler.${span}`, {
                    sign: t(`signs.${ruler.sign}`),
                    house: t(`houses.${ruler.house}`),
                })}
            </Note>
            {areas.map(({area, rating, text}) => (
                <AreaCard key={area} area={area} rating={rating} text={text} />
            ))}
        </>
    );
};

export default ForecastResult;
