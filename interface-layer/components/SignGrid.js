/**
 * @file The twelve signs as round buttons, under their Western or traditional names.
 */

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getSignInfo, SIGN_IDS} from '../../almanac-layer/zodiac/signs';
import useDateFormat from '../hooks/useDateFormat';
import styles from '../styles/SignGridStyles';
import {COLORS} from '../utils/constants';
import Note from './Note';
import PressableArea from './PressableArea';
import ScriptText from './ScriptText';
import SignDisc from './SignDisc';

/** A common year. Ethiopian dates from Meskerem to Yekatit are a day earlier every fourth year. */
const REFERENCE_YEAR = 2001;

const SignGrid = ({value, isTraditional = false, onChange}) => {
    const {t} = useTranslation();
    const {formatDayMonth, primaryCalendar} = useDateFormat();

    const formatSignDates = sign => {
        const {startMD, endMD} = getSignInfo(sign);

        return [startMD, endMD]
            .map(monthDay => formatDayMonth(`${REFERENCE_YEAR}-${monthDay}`))
            .join(' –\n');
    };

    return (
        <>
            <View role="radiogroup" aria-label={t('common.chooseSign')} style={styles.grid}>
                {SIGN_IDS.map(sign => (
                    <PressableArea
                        key={sign}
                        role="radio"
                        aria-checked={sign === value}
                        onPress={() => onChange(sign)}
                        style={[styles.cell, sign === value && styles.cellSelected]}>
                        <SignDisc sign={sign} size={48} />
                        <ScriptText variant="button" align="center">
                            {t(`${isTraditional ? 'traditionalStars' : 'signs'}.${sign}`)}
                        </ScriptText>
                        <ScriptText variant="footnote" color={COLORS.soft} align="center">
                            {isTraditional ? t(`signs.${sign}`) : formatSignDates(sign)}
                        </ScriptText>
                    </PressableArea>
                ))}
            </View>
            {primaryCalendar === 'ethiopian' && !isTraditional && (
                <Note>{t('common.signDatesNote')}</Note>
            )}
        </>
    );
};

export default SignGrid;
