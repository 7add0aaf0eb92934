/**
 * @file A sign's glyph with its three names. With `onChange`, it offers the other signs.
 */

import {useTranslation} from 'react-i18next';
import useDisclosure from '../hooks/useDisclosure';
import {getOtherLanguage} from '../locales/i18n';
import styles from '../styles/SignHeaderStyles';
import {COLORS, SIZES} from '../utils/constants';
import Column from './Column';
import Row from './Row';
import ScriptText from './ScriptText';
import SignDisc from './SignDisc';
import SignPickerModal from './SignPickerModal';
import TextButton from './TextButton';

const SignHeader = ({sign, personName, isTraditional = false, onChange}) => {
    const {t, i18n} = useTranslation();
    const picker = useDisclosure();
    const title = t(`${isTraditional ? 'traditionalStars' : 'signs'}.${sign}`);
    const otherNames = [
        t(`signs.${sign}`, {lng: isTraditional ? i18n.language : getOtherLanguage(i18n.language)}),
        t(`traditionalStars.${sign}`, {lng: 'am'}),
    ].filter(name => name !== title);

    return (
        <Row gap={SIZES.gap}>
            <SignDisc sign={sign} size={72} />
            <Row wrap gap={0} justify="space-between" style={styles.details}>
                <Column style={styles.names}>
                    {personName && (
                        <ScriptText variant="footnote" color={COLORS.soft}>
                            {personName}
                        </ScriptText>
                    )}
                    <ScriptText
                        variant="display"
                        role="heading"
                        aria-level={2}
                        maxFontSizeMultiplier={1.3}>
                        {title}
                    </ScriptText>
                    <ScriptText variant="caption">{otherNames.join(' · ')}</ScriptText>
                </Column>
                {onChange && (
                    <TextButton
                        label={t('common.changeSign')}
                        icon="chevronDown"
                        align="center"
                        onPress={picker.open}
                    />
                )}
            </Row>
            {picker.isOpen && (
                <SignPickerModal
                    value={sign}
                    isTraditional={isTraditional}
                    onChange={onChange}
                    onClose={picker.close}
                />
            )}
        </Row>
    );
};

export default SignHeader;
