/**
 * @file Takes two people, the first being the user by default, and shows their match.
 */

import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {sunSignOf} from '../../../almanac-layer/zodiac/signs';
import {useProfiles} from '../../providers/ProfilesProvider';
import {buildMatchPayload} from '../../utils/readingPayloads';
import MascotMessage from '../MascotMessage';
import ResultActions from '../saved/ResultActions';
import MatchHeader from './MatchHeader';
import MatchResult from './MatchResult';
import PersonModal from './PersonModal';

const EMPTY_SELECTION = {source: 'sign', sign: null, birthDate: null, profileId: null, label: ''};

/** Returns `{sign, label, birthDate}` for `selection`, or null if it identifies nobody. */
const resolvePerson = ({source, sign, birthDate, profileId, label}, profiles) => {
    if (source === 'profile') {
        const profile = profiles.find(({id}) => id === profileId);

        return profile
            ? {
                  sign: profile.sunSign,
                  label: label || profile.displayName,
                  birthDate: profile.birthDate,
              }
            : null;
    }
    if (source === 'date') {
        return {sign: sunSignOf(birthDate), label, birthDate};
    }
    return sign && {sign, label, birthDate: null};
};

const MatchCalculator = () => {
    const {t} = useTranslation();
    const {profiles, activeProfile, ownSign} = useProfiles();
    const [editedSelections, setEditedSelections] = useState({});
    const [editedSlot, setEditedSlot] = useState(null);
    const ownSelection = activeProfile
        ? {source: 'profile', profileId: activeProfile.id}
        : {sign: ownSign};
    const selections = {
        personA: {...EMPTY_SELECTION, ...ownSelection},
        personB: EMPTY_SELECTION,
        ...editedSelections,
    };
    const people = {
        personA: resolvePerson(selections.personA, profiles),
        personB: resolvePerson(selections.personB, profiles),
    };
    const payload = people.personA && people.personB && buildMatchPayload(t, people);

    return (
        <>
            <MatchHeader match={payload ?? people} onSlotPress={setEditedSlot} />
            {payload ? (
                <>
                    <MatchResult payload={payload} />
                    <ResultActions payload={payload} />
                </>
            ) : (
                <MascotMessage title={t('match.emptyTitle')} message={t('match.emptyMessage')} />
            )}
            {editedSlot && (
                <PersonModal
                    title={t(`match.${editedSlot}`)}
                    selection={selections[editedSlot]}
                    onChange={selection =>
                        setEditedSelections({...editedSelections, [editedSlot]: selection})
                    }
                    onClose={() => setEditedSlot(null)}
                />
            )}
        </>
    );
};

export default MatchCalculator;
