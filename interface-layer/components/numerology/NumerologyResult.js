/**
 * @file The four number cards of a name and birth date, and the details of the calculation.
 */

import {useTranslation} from 'react-i18next';
import {hasEthiopic} from '../../../almanac-layer/text/nameText';
import useDisclosure from '../../hooks/useDisclosure';
import Note from '../Note';
import RaisedButton from '../RaisedButton';
import NumberCard from './NumberCard';
import NumerologyDetailsModal from './NumerologyDetailsModal';

const NumerologyResult = ({payload}) => {
    const {t} = useTranslation();
    const details = useDisclosure();

    return (
        <>
            {hasEthiopic(payload.name) && (
                <Note icon="globe">{t('numerology.readAs', {translit: payload.translit})}</Note>
            )}
            {payload.meanings.map(meaning => (
                <NumberCard
                    key={meaning.position}
                    number={payload[meaning.position]}
                    meaning={meaning}
                />
            ))}
            <RaisedButton
                label={t('numerology.details')}
                icon="list"
                variant="secondary"
                onPress={details.open}
            />
            {details.isOpen && <NumerologyDetailsModal payload={payload} onClose={details.close} />}
        </>
    );
};

export default NumerologyResult;
