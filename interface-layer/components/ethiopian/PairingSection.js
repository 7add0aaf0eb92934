/**
 * @file Takes two stars and shows their traditional pairing note.
 */

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useProfiles} from '../../providers/ProfilesProvider';
import {buildPairingPayload} from '../../utils/readingPayloads';
import MascotMessage from '../MascotMessage';
import ResultActions from '../saved/ResultActions';
import SignPickerModal from '../SignPickerModal';
import PairingResult from './PairingResult';

const PairingSection = () => {
    const {t} = useTranslation();
    const {ownSign} = useProfiles();
    const [pickedSigns, setPickedSigns] = useState({});
    const [editedSlot, setEditedSlot] = useState(null);
    const signs = {signA: ownSign, signB: null, ...pickedSigns};
    const payload = signs.signA && signs.signB && buildPairingPayload(t, signs);

    return (
        <>
            <PairingResult payload={payload ?? signs} onSlotPress={setEditedSlot} />
            {payload ? (
                <ResultActions payload={payload} />
            ) : (
                <MascotMessage
                    title={t('pairing.emptyTitle')}
                    message={t('pairing.emptyMessage')}
                />
            )}
            {editedSlot && (
                <SignPickerModal
                    isTraditional
                    value={signs[editedSlot]}
                    onChange={sign => setPickedSigns({...pickedSigns, [editedSlot]: sign})}
                    onClose={() => setEditedSlot(null)}
                />
            )}
        </>
    );
};

export default PairingSection;
